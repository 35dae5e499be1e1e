import { MEDIA_CONTENT_TYPE, MEDIA_PATH, relayUserIdSchema, uuidSchema } from "@alcove/protocol"
import { Readable } from "node:stream"
import parseRange from "range-parser"
import { z } from "zod"

import { RelayError } from "../RelayError"
import { authenticateRequest } from "./authentication"
import type { RoutePlugin } from "./RoutePlugin"
import type { ByteRange } from "../storage/FileBlobStore"

const UNSATISFIABLE_RANGE = -1
const MALFORMED_RANGE = -2

const downloadSchema = { params: z.object({ blobId: uuidSchema }) }

const uploadSchema = {
  ...downloadSchema,
  querystring: z.object({ to: relayUserIdSchema }),
  // Node's HTTP parser holds the body to this length, so limits are checked before it is read.
  headers: z.looseObject({ "content-length": z.string().regex(/^\d+$/) }),
  body: z.instanceof(Readable),
}

/** As RFC 9110 allows, anything but a single byte range selects the whole blob. */
function selectRange(rangeHeader: string | undefined, sizeBytes: number): ByteRange | undefined {
  if (!rangeHeader?.startsWith("bytes=")) return undefined
  const ranges = parseRange(sizeBytes, rangeHeader)
  if (ranges === UNSATISFIABLE_RANGE) {
    throw new RelayError("rangeNotSatisfiable", `Range must start below ${sizeBytes}`)
  }
  return ranges !== MALFORMED_RANGE && ranges.length === 1 ? ranges[0] : undefined
}

export const registerMediaRoutes: RoutePlugin = async (app, { services }) => {
  app.removeAllContentTypeParsers()
  app.addContentTypeParser(MEDIA_CONTENT_TYPE, (_request, body, done) => done(null, body))

  app.put(`${MEDIA_PATH}/:blobId`, { schema: uploadSchema }, async (request, reply) => {
    const upload = {
      blobId: request.params.blobId,
      senderId: await authenticateRequest(request, services.auth),
      recipientId: request.query.to,
      sizeBytes: Number(request.headers["content-length"]),
    }
    await services.media.storeBlob(upload, request.body)
    return reply.code(204).send()
  })

  app.get(`${MEDIA_PATH}/:blobId`, { schema: downloadSchema }, async (request, reply) => {
    const recipientId = await authenticateRequest(request, services.auth)
    const blob = await services.media.requireBlob(request.params.blobId, recipientId)
    const range = selectRange(request.headers.range, blob.sizeBytes)
    const content = await services.media.readBlob(blob, range)
    if (range) {
      reply.code(206).header("content-range", `bytes ${range.start}-${range.end}/${blob.sizeBytes}`)
    }
    return reply
      .type(MEDIA_CONTENT_TYPE)
      .header("accept-ranges", "bytes")
      .header("content-length", range ? range.end - range.start + 1 : blob.sizeBytes)
      .send(content)
  })
}
