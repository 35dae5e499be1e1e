import { SECOND_MS } from "@/core/units"
import { createDriveFixture } from "@test/support/backup/createDriveFixture"
import { createErrorResponse, type DriveRequest } from "@test/support/backup/FakeDriveApi"

const CONTENT = Uint8Array.of(0, 1, 2, 3, 4, 5, 6, 7)

const isGet = ({ method }: DriveRequest) => method === "GET"

describe("listArchives", () => {
  it("returns no archives for an empty account", async () => {
    const { store } = await createDriveFixture()

    expect(await store.listArchives()).toEqual([])
  })

  it("follows every page, newest first", async () => {
    const { server, store } = await createDriveFixture()
    server.drive.pageSize = 2
    for (const name of ["a", "b", "c", "d", "e"]) server.drive.addFile(name, CONTENT)

    const archives = await store.listArchives()

    expect(archives.map(({ name }) => name)).toEqual(["e", "d", "c", "b", "a"])
  })

  it("continues past an empty page that has a next page token", async () => {
    const { server, store } = await createDriveFixture()
    const id = server.drive.addFile("a", CONTENT)
    server.interceptRequests(isGet, () => ({ status: 200, body: { nextPageToken: "0" } }))

    expect(await store.listArchives()).toEqual([{ id, name: "a", sizeBytes: 8 }])
  })
})

describe("getLatestArchive", () => {
  it("returns the newest archive of that name", async () => {
    const { server, store } = await createDriveFixture()
    const [, expectedId] = ["own", "own", "other"].map((name) =>
      server.drive.addFile(name, CONTENT),
    )

    expect(await store.getLatestArchive("own")).toMatchObject({ id: expectedId })
  })

  it("returns null when only other names exist", async () => {
    const { server, store } = await createDriveFixture()
    server.drive.addFile("other", CONTENT)

    expect(await store.getLatestArchive("own")).toBeNull()
  })
})

describe("downloadArchive", () => {
  it("returns exactly the requested range", async () => {
    const { server, store } = await createDriveFixture()
    const id = server.drive.addFile("a", CONTENT)

    expect([...(await store.downloadArchive(id, { start: 2, end: 5 }))]).toEqual([2, 3, 4])
  })

  it("reports an archive that was deleted", async () => {
    const { store } = await createDriveFixture()

    await expect(store.downloadArchive("deleted", { start: 0, end: 1 })).rejects.toThrow(
      "status=archiveMissing",
    )
  })

  it("refuses a response that ignores the range", async () => {
    const { server, store } = await createDriveFixture()
    const id = server.drive.addFile("a", CONTENT)
    server.interceptRequests(isGet, () => ({ status: 200, body: Buffer.from(CONTENT) }))

    await expect(store.downloadArchive(id, { start: 2, end: 5 })).rejects.toThrow("status=refused")
  })
})

describe("deleteArchive", () => {
  it("deletes only the archive with that id", async () => {
    const { server, store } = await createDriveFixture()
    const deletedId = server.drive.addFile("a", CONTENT)
    const keptId = server.drive.addFile("a", CONTENT)

    await store.deleteArchive(deletedId)

    expect(server.drive.files).toMatchObject([{ id: keptId }])
  })

  it("accepts an archive that is already gone", async () => {
    const { store } = await createDriveFixture()

    await expect(store.deleteArchive("deleted")).resolves.toBeUndefined()
  })
})

describe("authorization", () => {
  it("reuses an access token", async () => {
    const { server, store } = await createDriveFixture()

    await store.listArchives()
    await store.listArchives()

    expect(server.issuedTokenCount).toBe(1)
  })

  it("renews an access token that has expired", async () => {
    const { server, store } = await createDriveFixture()
    await store.listArchives()
    server.expireAccessToken()

    expect(await store.listArchives()).toEqual([])
    expect(server.issuedTokenCount).toBe(2)
  })

  it("reports a revoked refresh token as signed out", async () => {
    const { server, store } = await createDriveFixture()
    server.isGrantRevoked = true

    await expect(store.listArchives()).rejects.toThrow("status=signedOut")
  })
})

describe("retries", () => {
  it.each([
    [429, "rateLimitExceeded"],
    [403, "rateLimitExceeded"],
    [403, "userRateLimitExceeded"],
    [500, "backendError"],
    [503, "backendError"],
  ])("backs off exponentially after %i %s", async (status, reason) => {
    const { server, store, backoffsMs } = await createDriveFixture()
    server.interceptRequests(isGet, () => createErrorResponse(status, reason), 3)

    expect(await store.listArchives()).toEqual([])
    expect(backoffsMs).toEqual([1000, 2000, 4000])
  })

  it("reports Drive as unavailable after six retries", async () => {
    const { server, store, backoffsMs } = await createDriveFixture()
    server.interceptRequests(isGet, () => ({ status: 502, body: Buffer.from("<html>") }), Infinity)

    await expect(store.listArchives()).rejects.toThrow("status=unavailable")
    expect(backoffsMs).toHaveLength(6)
  })

  it.each([
    [401, "authError", "signedOut"],
    [403, "insufficientPermissions", "signedOut"],
    [403, "domainPolicy", "refused"],
    [400, "badRequest", "refused"],
  ])("reports %i %s at once as %s", async (status, reason, expectedStatus) => {
    const { server, store, backoffsMs } = await createDriveFixture()
    server.interceptRequests(isGet, () => createErrorResponse(status, reason), Infinity)

    await expect(store.listArchives()).rejects.toThrow(`status=${expectedStatus}`)
    expect(backoffsMs).toEqual([])
  })

  it("reports a phone that is offline from the start at once", async () => {
    const { services, store, backoffsMs } = await createDriveFixture()
    services.network.setOnline(false)

    await expect(store.listArchives()).rejects.toThrow("status=offline")
    expect(backoffsMs).toEqual([])
  })

  it("repeats a request that times out", async () => {
    const { server, services, store, backoffsMs } = await createDriveFixture()
    server.interceptRequests(isGet, () => {
      services.clock.advanceTime(30 * SECOND_MS)
      return "stall"
    })

    expect(await store.listArchives()).toEqual([])
    expect(backoffsMs).toEqual([1000])
  })
})
