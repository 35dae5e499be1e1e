const APP = "^apps/mobile/app"
const TEST_FILE = "\\.test\\.tsx?$"

function forbidImports(name, fromPath, toPath, exemptPaths = []) {
  return {
    name,
    severity: "error",
    from: { path: fromPath, pathNot: [TEST_FILE, ...exemptPaths] },
    to: { path: toPath },
  }
}

module.exports = {
  forbidden: [
    { name: "no-cycles", severity: "error", from: {}, to: { circular: true } },
    { name: "no-unresolved-imports", severity: "error", from: {}, to: { couldNotResolve: true } },
    forbidImports("product-has-no-stand-ins", "^(apps|packages)/", "^(dev|test|bench)/"),
    forbidImports("app-is-independent-of-relay", "^apps/mobile/", "^apps/relay/"),
    forbidImports("relay-is-independent-of-app", "^apps/relay/", "^apps/mobile/"),
    forbidImports("protocol-is-independent", "^packages/", "^apps/"),
    forbidImports("only-the-entry-imports-native", "^(apps|dev)/", `${APP}/native/`, [
      "^apps/mobile/index",
      `${APP}/native/`,
    ]),
    forbidImports(
      "core-has-no-framework",
      `${APP}/core/`,
      "node_modules/(react|expo|@expo|@react)",
    ),
    forbidImports("core-has-no-interface", `${APP}/core/`, `${APP}/(?!core/|services/|config/)`),
    forbidImports("services-are-interfaces", `${APP}/services/`, `${APP}/(?!services/|config/)`),
    forbidImports(
      "hooks-render-nothing",
      `${APP}/(hooks|native)/`,
      `${APP}/(screens|components|root)/`,
    ),
    forbidImports(
      "components-know-no-screen",
      `${APP}/components/`,
      `${APP}/(screens|navigators|root)/`,
    ),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^(apps/[^/]+|dev)/(dist|android|ios|\\.expo)/" },
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "default", "types"],
      mainFields: ["main", "types"],
    },
  },
}
