import { client } from "./client.js";

export const getProduct = ({ productId, branchId }) =>
    client.get(`/products/${productId}`, { params: { branchId } });

export const createProduct = product => client.post("/products", product);

export const updateProduct = product =>
    client.patch(`/products/${product.id}`, product);

export const deleteProduct = productId =>
    client.delete(`/products/${productId}`);

export const setMinimumStock = ({ productId, branchId, minQuantity }) =>
    client.put(`/products/${productId}/stock/${branchId}`, { minQuantity });
