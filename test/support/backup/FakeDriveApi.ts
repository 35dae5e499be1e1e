import { randomUUID } from "node:crypto"
import fs from "node:fs"
import type { IncomingHttpHeaders } from "node:http"
import path from "node:path"

const PART_MULTIPLE_BYTES = 256 * 1024
const DEFAULT_FIELDS = "files(id,name),nextPageToken"

export interface DriveRequest {
  method: string
  url: URL
  headers: IncomingHttpHeaders
  body: Buffer
}

export interface DriveResponse {
  status: number
  headers?: Record<string, string>
  body?: Buffer | object
}

interface DriveFile {
  id: string
  name: string
  sizeBytes: number
}

interface UploadSession extends DriveFile {
  storedBytes: number
  fields: string | null
}

export function createErrorResponse(status: number, reason: string): DriveResponse {
  return { status, body: { error: { code: status, errors: [{ domain: "global", reason }] } } }
}

/** The application data space of Drive API v3, as Google documents it. Content is kept on disk. */
export class FakeDriveApi {
  quotaBytes = Infinity
  pageSize = 100
  /** Oldest first. */
  readonly files: DriveFile[] = []
  readonly sessions = new Map<string, UploadSession>()

  constructor(private readonly directoryPath: string) {}

  addFile(name: string, bytes: Uint8Array): string {
    const id = randomUUID()
    fs.writeFileSync(this.getFilePath(id), bytes)
    this.files.push({ id, name, sizeBytes: bytes.length })
    return id
  }

  readFile(id: string): Buffer {
    return fs.readFileSync(this.getFilePath(id))
  }

  handleRequest(request: DriveRequest): DriveResponse {
    const route = `${request.method} ${request.url.pathname}`
    if (route === "POST /upload/drive/v3/files") return this.createSession(request)
    if (route === "PUT /upload/drive/v3/files") return this.storePart(request)
    if (route === "GET /drive/v3/files") return this.listFiles(request)

    const file = this.files.find(({ id }) => request.url.pathname === `/drive/v3/files/${id}`)
    if (!file) return createErrorResponse(404, "notFound")
    if (request.method === "GET") return this.downloadFile(request, file)
    this.files.splice(this.files.indexOf(file), 1)
    fs.rmSync(this.getFilePath(file.id))
    return { status: 204 }
  }

  /** Keeps only the first `keptBytes` of the body, as Drive may when a request is interrupted. */
  storePart({ url, headers, body }: DriveRequest, keptBytes = body.length): DriveResponse {
    const session = this.sessions.get(url.searchParams.get("upload_id") ?? "")
    if (!session) return createErrorResponse(404, "notFound")
    const { id, name, sizeBytes, storedBytes } = session
    const isQuery = headers["content-range"] === `bytes */${sizeBytes}` && body.length === 0
    if (isQuery) return getSessionStatus(session)

    const end = storedBytes + body.length
    const isNextRange = headers["content-range"] === `bytes ${storedBytes}-${end - 1}/${sizeBytes}`
    const isValidSize = end === sizeBytes || body.length % PART_MULTIPLE_BYTES === 0
    if (!isNextRange || !isValidSize) return createErrorResponse(400, "badRequest")
    const usedBytes = this.files.reduce((total, file) => total + file.sizeBytes, 0)
    if (usedBytes + end > this.quotaBytes) return createErrorResponse(403, "storageQuotaExceeded")

    fs.appendFileSync(this.getFilePath(id), body.subarray(0, keptBytes))
    session.storedBytes += keptBytes
    if (session.storedBytes === sizeBytes) this.files.push({ id, name, sizeBytes })
    return getSessionStatus(session)
  }

  private createSession({ url, headers, body }: DriveRequest): DriveResponse {
    const { name, parents } = JSON.parse(body.toString()) as { name: string; parents?: string[] }
    if (url.searchParams.get("uploadType") !== "resumable")
      return createErrorResponse(400, "badRequest")
    if (parents?.[0] !== "appDataFolder") return createErrorResponse(403, "insufficientScopes")

    const id = randomUUID()
    const sizeBytes = Number(headers["x-upload-content-length"])
    const fields = url.searchParams.get("fields")
    this.sessions.set(id, { id, name, sizeBytes, storedBytes: 0, fields })
    return { status: 200, headers: { Location: `${url.href}&upload_id=${id}` } }
  }

  private listFiles({ url: { searchParams } }: DriveRequest): DriveResponse {
    if (searchParams.get("spaces") !== "appDataFolder")
      return createErrorResponse(403, "insufficientScopes")
    const isNewestFirst = searchParams.get("orderBy") === "createdTime desc"
    const sortedFiles = isNewestFirst ? [...this.files].reverse() : this.files
    const fields = searchParams.get("fields") ?? DEFAULT_FIELDS
    const start = Number(searchParams.get("pageToken") ?? 0)
    const end = start + this.pageSize
    const hasNextPage = end < sortedFiles.length && fields.includes("nextPageToken")
    const files = sortedFiles.slice(start, end).map((file) => selectFields(file, fields))
    return { status: 200, body: { files, nextPageToken: hasNextPage ? String(end) : undefined } }
  }

  private downloadFile({ url, headers }: DriveRequest, file: DriveFile): DriveResponse {
    if (url.searchParams.get("alt") !== "media")
      return { status: 200, body: selectFields(file, null) }
    const range = /^bytes=(\d+)-(\d+)$/.exec(headers.range ?? "")
    if (!range) return { status: 200, body: this.readFile(file.id) }
    const start = Number(range[1])
    const end = Math.min(Number(range[2]) + 1, file.sizeBytes)
    if (start >= end) return createErrorResponse(416, "requestedRangeNotSatisfiable")

    const body = Buffer.allocUnsafe(end - start)
    const descriptor = fs.openSync(this.getFilePath(file.id), "r")
    fs.readSync(descriptor, body, { position: start })
    fs.closeSync(descriptor)
    const contentRange = `bytes ${start}-${end - 1}/${file.sizeBytes}`
    return { status: 206, headers: { "Content-Range": contentRange }, body }
  }

  private getFilePath(id: string): string {
    return path.join(this.directoryPath, id)
  }
}

function getSessionStatus(session: UploadSession): DriveResponse {
  const { storedBytes, sizeBytes, fields } = session
  if (storedBytes === sizeBytes) return { status: 200, body: selectFields(session, fields) }
  return { status: 308, headers: storedBytes === 0 ? {} : { Range: `bytes=0-${storedBytes - 1}` } }
}

/** `size` is a string, and is returned only when `fields` asks for it. */
function selectFields({ id, name, sizeBytes }: DriveFile, fields: string | null): object {
  return { id, name, size: fields?.includes("size") ? String(sizeBytes) : undefined }
}
