/** The calls behind the local catalogue and the sale queue, on any client so that Node can run several tills. */
export const createTillApi = client => ({
    getCatalogueChanges: params => client.get("/catalogue/changes", { params }),
    postSale: (sale, options) => client.post("/sales", sale, options),
    getSale: saleId => client.get(`/sales/${saleId}`),
    withdrawSale: saleId => client.post(`/sales/${saleId}/withdraw`, {}),
    abandonSale: ({ id, branchId }) =>
        client.post("/abandoned-sales", { id, branchId }),
    reportRefusedSale: report => client.post("/refused-sales", report),
});
