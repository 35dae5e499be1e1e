import { type FastifyServerOptions, LogController, type LogLevel } from "fastify"

type SerializedError = { type: string; message: string; stack: string }

/** Logs the error code in place of the message, which can quote query parameters or a path. */
function serializeError(error: Error): SerializedError {
  if (error.cause instanceof Error) return serializeError(error.cause)
  const stackLines = (error.stack ?? "").split("\n")
  return {
    type: error.constructor.name,
    message: "code" in error ? String(error.code) : "",
    stack: stackLines.filter((line) => line.startsWith("    at ")).join("\n"),
  }
}

/** Requests are not logged, because their paths hold ids and their sockets hold addresses. */
export function createLoggingOptions(
  level: LogLevel,
): Pick<FastifyServerOptions, "logger" | "logController"> {
  return {
    logger: { level, serializers: { err: serializeError } },
    logController: new LogController({ disableRequestLogging: true }),
  }
}
