import { useCallback, useMemo, useState } from "react";
import { formatQuantity } from "../../../rules/format.js";
import {
    ChipGroup,
    ProductList,
    ProductSearchBar,
    Screen,
} from "../../Components/index.js";
import { useCatalogue } from "../../Hooks/useCatalogue.js";
import { useProductSearch } from "../../Hooks/useProductSearch.js";
import { useSession } from "../../Hooks/useSession.js";
import { useShareCsv } from "../../Hooks/useSharing.js";
import { useImportEntry } from "../imports/useImportEntry.jsx";
import SuggestOrdersButton from "../orders/SuggestOrdersButton.jsx";

const STATUS_FILTERS = {
    all: {},
    low: {
        lowOnly: true,
        empty: {
            icon: "check-circle",
            tone: "success",
            title: "Nothing is low",
            message: "Every product is above its minimum.",
        },
    },
    archived: {
        archived: true,
        empty: {
            icon: "archive",
            title: "Nothing is archived",
            message: "Products that you stop selling are kept here.",
        },
    },
};
const CATEGORY_PREFIX = "category:";

const ProductsScreen = ({ navigation, route }) => {
    const { hasPermission, activeBranchId } = useSession();
    const { importAction, importButton } = useImportEntry("products");
    const shareCsv = useShareCsv("products", { branchId: activeBranchId });
    const catalogue = useCatalogue();
    const search = useProductSearch();
    const [filter, setFilter] = useState(route.params?.filter ?? "all");
    const filterOptions = useMemo(
        () => [
            {
                value: "all",
                label: `All ${formatQuantity(catalogue.countProducts())}`,
            },
            {
                value: "low",
                label: `Low ${formatQuantity(catalogue.countLowProducts())}`,
            },
            { value: "archived", label: "Archived" },
            ...catalogue.listCategories().map(category => ({
                value: CATEGORY_PREFIX + category,
                label: category,
            })),
        ],
        [catalogue],
    );

    const openProduct = useCallback(
        product =>
            navigation.navigate("ProductDetail", { productId: product.id }),
        [navigation],
    );
    const canManage = hasPermission("products.manage");
    const addProduct = () => navigation.navigate("ProductForm", {});
    const noProducts = {
        icon: "package",
        title: "No products yet",
        message: canManage
            ? "Add them one by one, or import your spreadsheet."
            : "A manager can add or import them.",
        action: canManage && {
            label: "Add the first product",
            onPress: addProduct,
        },
        children: importButton,
    };
    const exportAction = hasPermission("data.export") && {
        icon: "download",
        label: "Export products",
        disabled: shareCsv.isPending,
        onPress: shareCsv.run,
    };
    return (
        <Screen
            title="Products"
            actions={[importAction, exportAction]}
            hasList
            addAction={
                canManage &&
                filter !== "low" && {
                    label: "New product",
                    onPress: addProduct,
                }
            }
            footer={
                filter === "low" &&
                hasPermission("orders.manage") && <SuggestOrdersButton />
            }
            toolbar={
                <>
                    <ProductSearchBar
                        field={search.field}
                        label="Name, SKU or barcode"
                        focusKey={filter}
                        onProduct={openProduct}
                    />
                    <ChipGroup
                        label="Filter"
                        scrolls
                        options={filterOptions}
                        value={filter}
                        onChange={setFilter}
                    />
                </>
            }
        >
            <ProductList
                text={search.text}
                empty={noProducts}
                {...(STATUS_FILTERS[filter] ?? {
                    category: filter.slice(CATEGORY_PREFIX.length),
                })}
                onSelect={openProduct}
            />
        </Screen>
    );
};

export default ProductsScreen;
