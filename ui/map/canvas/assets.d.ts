// Metro turns an import of one of these files into a handle for expo-asset.
declare module '*.geojson' {
  const asset: number;
  export default asset;
}

declare module '*.jpg' {
  const asset: number;
  export default asset;
}

declare module '*.pbf' {
  const asset: number;
  export default asset;
}
