import type { Services } from '@graat/frontend/src/services/services.ts';

const TOKEN_KEY = 'graat-dev.token';

/** A browser has no secure store, and cannot print HTML to a file. */
export const browserStandIns: Pick<Services, 'tokens' | 'sharePdf'> = {
  tokens: {
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async (token) => localStorage.setItem(TOKEN_KEY, token),
    erase: async () => localStorage.removeItem(TOKEN_KEY),
  },
  async sharePdf({ id, fileName }, api) {
    const pdf = new Blob([new Uint8Array(await api.getInvoicePdf({ id }))], { type: 'application/pdf' });
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(pdf),
      download: fileName,
    }).click();
  },
};
