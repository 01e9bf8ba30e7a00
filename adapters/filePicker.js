/** Picks a file through the exports of @react-native-documents/picker. */
export const createFilePicker = ({ pick, types, errorCodes }) => ({
    pickSpreadsheet: async () => {
        try {
            // Android providers often label a CSV file as plain text or as legacy Excel.
            const [{ uri, name, type, size }] = await pick({
                type: [types.csv, types.xlsx, types.plainText, types.xls],
            });
            // Only `uri` is guaranteed, and Android cannot upload a part that has no type.
            return {
                uri,
                name: name ?? "spreadsheet",
                type: type ?? "application/octet-stream",
                size,
            };
        } catch (cause) {
            if (cause.code === errorCodes.OPERATION_CANCELED) {
                return null;
            }
            throw new Error("The file could not be opened. Try again.", {
                cause,
            });
        }
    },
});
