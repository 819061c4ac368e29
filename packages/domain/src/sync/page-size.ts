/** It stands apart from the protocol, so that opening the books builds none of its schemas. */
export const MAX_PAGE_VERSIONS = 2000;
