declare module 'street-types' {
  /** The street suffixes of USPS Publication 28, in upper case. */
  const streetTypes: { suffix: string; abbrs: string[]; standardAbbr: string }[];
  export default streetTypes;
}
