/** Metro turns an imported SQLite file into an asset module. */
declare module '*.db' {
  const assetModule: number;
  export default assetModule;
}
