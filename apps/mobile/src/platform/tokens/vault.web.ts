const key = 'tokens';

/** A browser has no keychain; the content security policy keeps other scripts from this storage. */
export const vault = {
  read: async () => localStorage.getItem(key),
  write: async (text: string) => localStorage.setItem(key, text),
  clear: async () => localStorage.removeItem(key),
};
