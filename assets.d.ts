/** Metro turns an imported SQLite file into an asset module. */
declare module '*.db' {
  const assetModule: number;
  export default assetModule;
}

// `npm run build-data` writes these files; declaring them lets a fresh clone type-check.
declare module '@/assets/generated/cmaps.json' {
  /** Base64 by CMap name. */
  const encodedCMaps: Record<string, string>;
  export default encodedCMaps;
}

declare module '@/assets/generated/phrasebook.json' {
  const phrases: import('@/lib/phrasebook/phrase').Phrase[];
  export default phrases;
}

declare module '@/assets/generated/licences.json' {
  const licences: import('@/lib/licence').Licence[];
  export default licences;
}

declare module '*.png' {
  const assetModule: number;
  export default assetModule;
}
