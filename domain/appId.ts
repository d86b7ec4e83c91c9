/** The phone app's bundle id and package name, unless its publisher sets `APP_ID`. */
export const DEFAULT_APP_ID = 'org.example.bakuflights';
