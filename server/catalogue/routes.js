import {
    minimumStockSchema,
    productChangesSchema,
    productQuerySchema,
    productSchema,
} from "../../rules/schemas/products.js";
import {
    handleAction,
    handleCreate,
    handleDelete,
    handleGet,
    handleQuery,
} from "../http/handlers.js";
import { setMinimumQuantities } from "../stock/minimums.js";
import { getProduct, listProducts } from "./productQueries.js";
import {
    createProduct,
    deleteProduct,
    lockProducts,
    updateProduct,
} from "./products.js";

export const catalogueRoutes = [
    {
        method: "GET",
        url: "/products",
        summary: "List or search products, with their stock",
        permission: "products.view",
        allowsOtherBranches: true,
        query: productQuerySchema,
        handler: handleQuery(listProducts),
    },
    {
        method: "GET",
        url: "/products/:id",
        summary: "Get a product, with its stock at every branch",
        permission: "products.view",
        allowsOtherBranches: true,
        query: productQuerySchema.pick(["branchId"]),
        handler: handleGet(getProduct),
    },
    {
        method: "POST",
        url: "/products",
        summary: "Create a product",
        permission: "products.manage",
        body: productSchema,
        handler: handleCreate({
            table: "products",
            createRecord: createProduct,
            getRecord: getProduct,
        }),
    },
    {
        method: "PATCH",
        url: "/products/:id",
        summary: "Change or archive a product",
        permission: "products.manage",
        body: productChangesSchema,
        handler: handleAction(updateProduct, getProduct),
    },
    {
        method: "DELETE",
        url: "/products/:id",
        summary: "Delete a product that has no movements",
        permission: "products.manage",
        handler: handleDelete(deleteProduct),
    },
    {
        method: "PUT",
        url: "/products/:id/stock/:branchId",
        summary: "Set a product's minimum stock at a branch",
        permission: "stock.move",
        body: minimumStockSchema,
        handler: ({
            db,
            user,
            params: { id: productId, branchId },
            body: { minQuantity },
        }) =>
            db.runTransaction(async tx => {
                await lockProducts(tx, user, [productId]);
                await setMinimumQuantities(tx, user, branchId, [
                    { productId, minQuantity },
                ]);
                return getProduct(tx, user, productId, { branchId });
            }),
    },
];
