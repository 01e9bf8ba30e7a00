/**
 * The header names of each field, as normalizeHeader writes them; `*` stands for any words.
 *
 * The first group that matches a column decides the field. A group with `markers` describes
 * another product's export, and applies only if the file has one of those headers.
 *
 * `handle`, `parent` and `description` are not imported: they help to name variant rows.
 */
export const HEADER_NAMES = {
    products: [
        {
            source: "Square",
            markers: "variation name",
            fields: {
                name: "item name",
                price: "price",
                category: "reporting category|category",
                quantity: "current quantity *",
                minQuantity: "stock alert count *",
                option1: "variation name",
            },
        },
        {
            source: "Shopify",
            markers: "variant price|url handle",
            fields: {
                name: "title",
                price: "variant price|price",
                category: "type",
                archived: "status",
            },
        },
        {
            source: "Loyverse",
            markers: "sold by weight|vendido por peso|track stock",
            fields: {
                price: "default price|precio por defecto|precio predeterminado",
            },
        },
        {
            source: "Lightspeed X-Series (Vend)",
            markers: "supply price|variant option one value",
            fields: {
                price: "retail price",
                category: "product category|type",
                quantity: "inventory *",
                minQuantity: "reorder point *",
                option1: "variant option one value",
                option2: "variant option two value",
                option3: "variant option three value",
            },
        },
        {
            source: "Lightspeed R-Series",
            markers: "system id|custom sku",
            fields: {
                name: "item|description",
                description: "matrix description",
                price: "default price|price",
                sku: "custom sku",
                option1: "attribute 1",
                option2: "attribute 2",
                option3: "attribute 3",
            },
        },
        {
            source: "WooCommerce",
            markers: "regular price|precio normal",
            fields: {
                price: "regular price|precio normal",
                barcode: "gtin upc ean *",
                parent: "parent|superior",
                option1: "attribute 1 value|valor del atributo 1",
                option2: "attribute 2 value|valor del atributo 2",
                option3: "attribute 3 value|valor del atributo 3",
            },
        },
        {
            source: "Odoo",
            markers: "internal reference|referencia interna|default code",
            fields: {
                price: "sales price|precio de venta|list price|lst price",
                sku: "internal reference|referencia interna|default code",
                category: "categ id",
                unit: "uom id",
                cost: "standard price",
                option1: "variant values|valores de la variante",
            },
        },
        {
            source: "Usual names",
            fields: {
                name: "name|product name|item name|product title|title|nombre|nombre del producto|nombre de producto|nombre producto|nombre del articulo|titulo",
                price: "price|prices|* price|price *|* price *|retail|precio|precios|precio *|* precio|pvp|pvp *|p venta",
                sku: "sku|variant sku|product sku|item sku|sku code|codigo sku",
                barcode:
                    "barcode|barcodes|bar code|* barcode|barcode number|ean|ean 13|ean code|upc|upc a|upc code|upc ean|ean upc|gtin|gtin 13|isbn|codigo de barras|codigo de barra|codigo barras|cod barras|codigo ean",
                category:
                    "category|categories|product category|category name|categoria|categorias|categoria de producto|categoria del producto",
                unit: "unit|unit of measure|uom|unidad|unidad de medida",
                cost: "cost|unit cost|cost price|cost per item|cost per unit|cost of goods|default cost|default unit cost|purchase price|buy price|buying price|supply price|supplier price|costo|coste|costo unitario|coste unitario|precio de costo|precio costo|precio de coste|precio coste|precio de compra|precio compra",
                quantity:
                    "stock|in stock|opening stock|current stock|stock level|stock quantity|stock qty|quantity|qty|quantity in stock|qty in stock|units in stock|qty available|on hand|* on hand|inventory|inventory quantity|variant inventory qty|existencia|existencias|inventario|en inventario|inventario inicial|stock inicial|stock actual|cantidad|cantidad a mano|cantidad a la mano",
                minQuantity:
                    "minimum stock|min stock|stock min|minimum|min|minimum quantity|min quantity|min qty|low stock|low stock amount|reorder point|* reorder point|reorder level|minimo|stock minimo|inventario minimo|inv minimo|existencia minima|cantidad minima|existencias bajas|cantidad de bajo inventario",
                taxRate:
                    "tax rate|tax rate %|tax %|vat rate|vat rate %|vat %|iva %|% iva|tasa de iva|tasa iva|tipo de iva|impuesto %|tasa de impuesto",
                archived: "archived|archivado",
                option1:
                    "option 1 value|opcion 1 valor|variant|variation|variante",
                option2: "option 2 value|opcion 2 valor",
                option3: "option 3 value|opcion 3 valor",
                handle: "handle|url handle",
                description: "description|descripcion",
            },
        },
        {
            source: "Looser names",
            fields: {
                name: "product|item|article|producto|articulo",
                sku: "code|product code|item code|stock code|item number|item no|part number|ref|reference|codigo|cod|codigo de producto|codigo del producto|codigo interno|clave|referencia",
                category:
                    "department|group|family|product type|departamento|grupo|familia|rubro",
                cost: "purchase cost|* unit cost|costo de compra",
            },
        },
        {
            source: "A description as the name",
            fields: {
                name: "description|product description|item description|descripcion|descripcion del producto|descripcion del articulo|detalle|concepto",
            },
        },
    ],
    customers: [
        {
            source: "Usual names",
            fields: {
                name: "name|customer name|client name|full name|display name|nombre|nombre del cliente|nombre cliente|nombre completo|nombre y apellido|nombre y apellidos",
                phone: "phone|phone number|phone no|customer phone|telephone|tel|telefono|numero de telefono",
                taxId: "tax id|tax number|vat|vat number|vat id|tin|gstin|rfc|nif|cif|nif cif|cuit|rut|ruc|nit|identificacion fiscal",
                creditLimit:
                    "credit limit|limit|limite de credito|limite credito|limite|cupo",
                balance:
                    "opening balance|balance|balance due|current balance|outstanding|outstanding balance|amount due|amount owed|total due|owed|owes|debt|saldo|saldo inicial|saldo actual|saldo pendiente|deuda|adeudo",
                balanceDate:
                    "balance date|opening balance date|opening date|as of|as of date|balance as of|owed since|owing since|fecha del saldo|fecha de saldo|fecha saldo|fecha de la deuda",
            },
        },
        {
            source: "Looser names",
            fields: {
                name: "customer|client|cliente|razon social",
                phone: "mobile|mobile phone|mobile number|cell|cell phone|whatsapp|celular|movil",
                taxId: "dni|cedula",
                balanceDate: "date|since|fecha|desde",
            },
        },
        {
            source: "A name in two columns",
            markers: "first name|given name|name|nombre|nombres",
            fields: {
                name: "first name|given name|nombres",
                lastName: "last name|surname|family name|apellido|apellidos",
            },
        },
        {
            source: "A business as the name",
            fields: { name: "company|company name|business name|empresa" },
        },
    ],
};
