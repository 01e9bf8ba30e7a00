import { getProduct } from "../../Api/products.js";
import { listMovements } from "../../Api/stock.js";
import {
    Button,
    PagedList,
    QueryContent,
    Screen,
    Text,
} from "../../Components/index.js";
import { useServerList, useServerRecord } from "../../Hooks/useServerData.js";
import { useSession } from "../../Hooks/useSession.js";
import MovementRow from "./MovementRow.jsx";
import ProductFacts from "./ProductFacts.jsx";

const NO_MOVEMENTS = {
    icon: "repeat",
    title: "No movements here yet",
    message: "Record a stock entry to start selling this product.",
};

const ProductDetailScreen = ({ navigation, route }) => {
    const { productId } = route.params;
    const { activeBranchId, branch, hasPermission } = useSession();
    const source = {
        params: { productId, branchId: activeBranchId },
        topics: ["catalogue"],
    };
    const productQuery = useServerRecord({
        ...source,
        name: "product",
        request: getProduct,
    });
    const movementsQuery = useServerList({
        ...source,
        name: "movements",
        request: listMovements,
    });

    const editAction = {
        icon: "edit-2",
        label: "Edit product",
        onPress: () =>
            navigation.navigate("ProductForm", { product: productQuery.data }),
    };
    return (
        <Screen
            title="Product"
            hasList
            actions={[
                productQuery.isSuccess &&
                    hasPermission("products.manage") &&
                    editAction,
            ]}
            footer={
                productQuery.isSuccess &&
                hasPermission("stock.move") && (
                    <Button
                        label="Record a movement"
                        icon="repeat"
                        onPress={() =>
                            navigation.navigate("StockMovement", { productId })
                        }
                    />
                )
            }
        >
            <QueryContent query={productQuery}>
                {product => (
                    <PagedList
                        query={movementsQuery}
                        empty={NO_MOVEMENTS}
                        header={
                            <>
                                <ProductFacts product={product} />
                                <Text variant="heading">
                                    Movements at {branch.name}
                                </Text>
                            </>
                        }
                        renderRecord={movement => (
                            <MovementRow movement={movement} />
                        )}
                    />
                )}
            </QueryContent>
        </Screen>
    );
};

export default ProductDetailScreen;
