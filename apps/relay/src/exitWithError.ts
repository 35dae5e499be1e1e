function describeError(error: unknown): string {
  // A refused connection to a name with several addresses has an empty message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join("\n")
  return error instanceof Error ? error.message : String(error)
}

export function exitWithError(error: unknown): never {
  console.error(describeError(error))
  process.exit(1)
}
