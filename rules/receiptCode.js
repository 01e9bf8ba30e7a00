/** Derives the short code from the sale's uuid, so it exists before the server sees the sale. */
export const getReceiptCode = saleId =>
    `${saleId.slice(0, 4)}-${saleId.slice(4, 8)}`.toUpperCase();
