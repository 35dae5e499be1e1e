import { QueryClientProvider } from "@tanstack/react-query"
import { screen, waitFor } from "@testing-library/react-native"

type RenderedNode = ReturnType<typeof screen.toJSON>

const DESCRIPTIVE_PROP =
  /^(role|aria-|accessibility(Role|Label|Hint|State|Value)|placeholder$|value$)/
/** Safety numbers, invite codes and recovery keys are random in every vault. */
const RANDOM_CODE = /\b\d{5}\b|\b[0-9A-Z]{2,5}([- ][0-9A-Z]{2,5})*-[0-9A-Z]{2,5}\b/g

/** Returns the route names of every mounted navigator. */
export function listMountedRouteNames(): string[] {
  const routes = screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation)
  return [...new Set<string>(routes.flatMap(({ props }) => props.navigation.getState().routeNames))]
}

/** Waits until nothing loads or changes, and returns every text and control, in order. */
export function readSettledContent(): Promise<string[]> {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props
  let previousContent: string[] = []
  return waitFor(() => {
    const expectedContent = previousContent
    const isIdle = client.isFetching() + client.isMutating() === 0
    previousContent = isIdle ? describeNode(screen.toJSON()) : []
    expect(isIdle).toBe(true)
    expect(previousContent).toEqual(expectedContent)
    return previousContent.map((line) => line.replace(RANDOM_CODE, "CODE"))
  })
}

function describeNode(node: RenderedNode | string): string[] {
  if (node === null) return []
  if (typeof node === "string") return [node]
  if (Array.isArray(node)) return node.flatMap(describeNode)
  const props = Object.entries(node.props)
    .filter(([name, value]) => DESCRIPTIVE_PROP.test(name) && value !== undefined)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}`)
  return [...props, ...(node.children ?? []).flatMap(describeNode)]
}
