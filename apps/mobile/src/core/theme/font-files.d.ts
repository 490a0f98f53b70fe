declare module '*.woff2' {
  const assetId: number;
  export default assetId;
}
