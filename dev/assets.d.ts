declare module "*.wasm" {
  const url: string
  export default url
}

declare module "*.mp4" {
  const url: string
  export default url
}

declare module "*.gif" {
  const source: { uri: string }
  export default source
}
