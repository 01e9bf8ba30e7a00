import { DEFAULT_UNIT } from "../../../rules/products.js";
import { productFormSchema } from "../../../rules/schemas/products.js";
import { isNewlyCreated } from "../../Api/client.js";
import {
    createProduct,
    deleteProduct,
    setMinimumStock,
    updateProduct,
} from "../../Api/products.js";
import { createMovement } from "../../Api/stock.js";
import {
    CameraScanner,
    Card,
    Field,
    FormScreen,
    FormText,
    RetireButton,
    Row,
} from "../../Components/index.js";
import { toInputText } from "../../Config/labels.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";

const getDefaultValues = (product = {}) => ({
    ...(product.id && { id: product.id }),
    name: product.name ?? "",
    sku: product.sku ?? "",
    barcode: product.barcode ?? "",
    category: product.category ?? "",
    unit: product.unit ?? DEFAULT_UNIT,
    price: product.price ?? "",
    cost: product.cost ?? "",
    taxRate: toInputText(product.taxRate ?? "0"),
    minQuantity: toInputText(product.minQuantity ?? "0"),
    openingStock: "",
});

const ProductFormScreen = ({ navigation, route }) => {
    const { product } = route.params;
    const { activeBranchId: branchId, branch } = useSession();

    // Each call is idempotent, so saving again after a failure completes the rest.
    const saveProduct = async ({ minQuantity, openingStock, ...fields }) => {
        const productId = fields.id;
        if (product) {
            await updateProduct(form.pickChanges(fields));
        } else if (!isNewlyCreated(await createProduct(fields))) {
            await updateProduct(fields);
        }
        if (minQuantity !== product?.minQuantity) {
            await setMinimumStock({ productId, branchId, minQuantity });
        }
        return Number(openingStock) > 0
            ? createMovement({
                  id: productId,
                  productId,
                  branchId,
                  type: "in",
                  quantity: openingStock,
                  reason: "Opening stock",
              })
            : null;
    };
    const form = useSubmitForm({
        schema: productFormSchema,
        defaultValues: getDefaultValues(product),
        request: saveProduct,
        successMessage: "Product saved",
        onSuccess: () => navigation.goBack(),
    });

    return (
        <FormScreen
            form={form}
            title={product ? "Edit product" : "New product"}
            submitLabel="Save product"
        >
            <Card>
                <FormText form={form} name="name" label="Name" />
                <FormText form={form} name="sku" label="SKU" kind="code" />
                <Field label="Barcode">
                    <CameraScanner
                        onScan={code =>
                            form.setValue("barcode", code, {
                                shouldDirty: true,
                            })
                        }
                    >
                        <FormText
                            form={form}
                            name="barcode"
                            label="Barcode"
                            icon="hash"
                            placeholder="Optional"
                            kind="code"
                            grow
                        />
                    </CameraScanner>
                </Field>
                <Row alignTop>
                    <FormText
                        form={form}
                        name="category"
                        label="Category"
                        grow
                    />
                    <FormText
                        form={form}
                        name="unit"
                        label="Unit"
                        kind="code"
                        grow
                    />
                </Row>
            </Card>
            <Card>
                <Row alignTop>
                    <FormText
                        form={form}
                        name="price"
                        label="Price"
                        kind="decimal"
                        grow
                    />
                    <FormText
                        form={form}
                        name="cost"
                        label="Cost"
                        kind="decimal"
                        grow
                    />
                </Row>
                <FormText
                    form={form}
                    name="taxRate"
                    label="Tax rate"
                    kind="decimal"
                    hint="The percent already included in the price."
                />
            </Card>
            <Card title={`At ${branch.name}`}>
                <Row alignTop>
                    {!product && (
                        <FormText
                            form={form}
                            name="openingStock"
                            label="Opening stock"
                            kind="decimal"
                            grow
                        />
                    )}
                    <FormText
                        form={form}
                        name="minQuantity"
                        label="Minimum stock"
                        kind="decimal"
                        grow
                    />
                </Row>
            </Card>
            {product && (
                <RetireButton
                    record={product}
                    noun="product"
                    canDelete={product.deletable}
                    updateRecord={updateProduct}
                    deleteRecord={deleteProduct}
                />
            )}
        </FormScreen>
    );
};

export default ProductFormScreen;
