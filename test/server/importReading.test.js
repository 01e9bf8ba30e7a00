import assert from "node:assert/strict";
import { describe, test } from "node:test";
import iconv from "iconv-lite";
import { createProblemLog } from "../../server/imports/problemLog.js";
import { resolveVariants } from "../../server/imports/products/variants.js";
import { mapColumns } from "../../server/imports/reading/columns.js";
import { readRows } from "../../server/imports/reading/rows.js";
import { readTable } from "../../server/imports/reading/table.js";
import { buildWorkbook, listProblems } from "../support/importFiles.js";

/** Runs the steps of an import that need no database. */
const readFile = async (content, options) => {
    const job = { kind: "products", ...options };
    const table = await readTable(Buffer.from(content), job);
    const mapping = mapColumns(table, job);
    const problemLog = createProblemLog(mapping.columns);
    const { rows = [], questions } = readRows(table, mapping, job, problemLog);
    const records = resolveVariants(rows).map(row => row.values);
    return {
        ...mapping,
        questions,
        problems: listProblems(problemLog.summarize()),
        listValues: (...fieldNames) =>
            records.map(record => fieldNames.map(name => record[name])),
    };
};

const listOptionLabels = ({ questions }) =>
    questions.flatMap(({ options }) => options.map(({ label }) => label));

describe("the notice about an assumed encoding", () => {
    const listNotices = async (name, encoding) => {
        const bytes = iconv.encode(`Name,Price\n${name},1\n`, encoding);
        return (await readTable(bytes, { kind: "products" })).notices;
    };

    test("quotes a word as it was read", async () => {
        const [notice] = await listNotices("Молоко", "windows-1251");
        assert.match(notice, /If “Ìîëîêî” looks wrong/);
    });

    test("is absent for UTF-8", async () => {
        assert.deepEqual(await listNotices("Молоко", "utf-8"), []);
    });

    test("is absent for ASCII", async () => {
        assert.deepEqual(await listNotices("Milk", "ascii"), []);
    });
});

describe("the same data saved another way", () => {
    const CLEAN_TEXT =
        "Código,Nombre,Precio\n007,Piña,1250.50\n008,Café,3.00\n";
    const FILES = {
        "UTF-8": CLEAN_TEXT,
        "UTF-8 with a byte order mark": `\uFEFF${CLEAN_TEXT}`,
        "UTF-16": iconv.encode(CLEAN_TEXT, "utf16"),
        "Windows-1252": iconv.encode(CLEAN_TEXT, "windows-1252"),
        "carriage returns": CLEAN_TEXT.replaceAll("\n", "\r"),
        tabs: CLEAN_TEXT.replaceAll(",", "\t"),
        "semicolons and decimal commas": CLEAN_TEXT.replaceAll(
            ",",
            ";",
        ).replaceAll(".", ","),
        "upper-case headers": CLEAN_TEXT.replace(/.*/, header =>
            header.toUpperCase(),
        ),
        "blank and ruled rows": CLEAN_TEXT.replaceAll(
            "\n",
            "\n\n,,\n--,--,--\n",
        ),
        "a title": `Lista de precios; marzo\n\n${CLEAN_TEXT}`,
        "a repeated header": `${CLEAN_TEXT}Código,Nombre,Precio`,
    };
    for (const [variantName, content] of Object.entries(FILES)) {
        test(variantName, async () => {
            assert.deepEqual(
                (await readFile(content)).listValues("sku", "name", "price"),
                [
                    ["007", "Piña", "1250.50"],
                    ["008", "Café", "3.00"],
                ],
            );
        });
    }

    test("a workbook with a cover sheet", async () => {
        const file = await readFile(
            await buildWorkbook([
                { sheet: "Cover", data: [["Prices"], ["March"], ["Draft"]] },
                {
                    sheet: "List",
                    data: [
                        ["Name", "Price"],
                        ["Piña", 2],
                    ],
                },
            ]),
        );
        assert.deepEqual(file.listValues("name", "price"), [["Piña", "2.00"]]);
    });

    test("a workbook, whose numeric cells are never ambiguous", async () => {
        const file = await readFile(
            await buildWorkbook([
                ["Price list"],
                ["Name", "EAN", "Price", "Stock"],
                ["Piña", 7501055300075, 0.1 + 0.2, 1.125],
                ["Café", "007", "$ 1,250.50", 3],
            ]),
        );
        assert.deepEqual(file.listValues("barcode", "price", "quantity"), [
            ["7501055300075", "0.30", "1.125"],
            ["007", "1250.50", "3.000"],
        ]);
        assert.deepEqual(file.problems, []);
    });
});

describe("other products' exports", () => {
    const EXPORTS = {
        Loyverse: [
            "Handle,SKU,Name,Category,Sold by weight,Option 1 value,Default price,Cost,Purchase cost,Price [Main],In stock [Main]",
            "tee,T1,Tee,Tops,N,Red,9.00,4.00,3.00,8.00,5",
        ],
        Square: [
            "Item Name,Variation Name,SKU,Reporting Category,Price,Online Sale Price,Default Unit Cost,Current Quantity Main,New Quantity Main",
            "Tee,Red,T1,Tops,9.00,8.00,4.00,5,",
        ],
        Shopify: [
            "Title,URL handle,Product category,Type,SKU,Option1 value,Price,Compare-at price,Cost per item,Inventory quantity",
            "Tee,tee,Apparel > Shirts,Tops,T1,Red,9.00,12.00,4.00,5",
        ],
        "Lightspeed X-Series": [
            "handle,sku,name,product_category,variant_option_one_value,supply_price,retail_price,track_inventory,inventory_Main",
            "tee,T1,Tee,Tops,Red,4.00,9.00,1,5",
        ],
        "Lightspeed R-Series": [
            "Description,Custom SKU,Matrix Description,Attribute 1,Default Cost,Default - Price,MSRP - Price,Category,Main - Quantity on Hand",
            ",T1,Tee,Red,4.00,9.00,12.00,Tops,5",
        ],
        WooCommerce: [
            "Type,SKU,Name,In stock?,Stock,Sale price,Regular price,Categories,Parent,Cost of goods,Attribute 1 value(s)",
            "variation,T1,Tee,1,5,8.00,9.00,Tops,tee,4.00,Red",
        ],
        Odoo: [
            "Internal Reference,Name,Variant Values,Sales Price,Variant Price Extra,Cost,Product Category,Quantity On Hand",
            "T1,Tee,Red,9.00,1.00,4.00,Tops,5.0",
        ],
    };
    for (const [source, lines] of Object.entries(EXPORTS)) {
        test(`${source} needs no question`, async () => {
            const file = await readFile(lines.join("\n"));
            assert.deepEqual(
                file.listValues(
                    "sku",
                    "name",
                    "category",
                    "price",
                    "cost",
                    "quantity",
                ),
                [["T1", "Tee / Red", "Tops", "9.00", "4.00", "5.000"]],
            );
        });
    }

    test("Shopify variants inherit a name, and image rows are not products", async () => {
        const file = await readFile(
            "Handle,Title,Option1 Value,Variant Price,Image Src\ntee,Tee,S,9,a.jpg\ntee,,M,9,\ntee,,,,b.jpg\ncap,Cap,Default Title,5,",
        );
        assert.deepEqual(file.listValues("name").flat(), [
            "Tee / S",
            "Tee / M",
            "Cap",
        ]);
    });

    test("WooCommerce options are not added twice, nor to a simple product", async () => {
        const file = await readFile(
            "Name,Regular price,Parent,Attribute 1 value(s)\nTee - Red,9,tee,Red\nCap,5,,Blue",
        );
        assert.deepEqual(file.listValues("name").flat(), ["Tee - Red", "Cap"]);
    });
});

describe("columns", () => {
    test("two possible prices are a question", async () => {
        const file = await readFile(
            "Name,Retail price,Wholesale price,Cost price\nTea,3,2,1",
        );
        assert.deepEqual(listOptionLabels(file), [
            "Retail price",
            "Wholesale price",
        ]);
    });

    test("a cost is never taken for the price", async () => {
        const { questions } = await readFile("Name,Purchase price\nTea,1");
        assert.equal(questions[0].field, "price");
    });

    test("several stock columns are left out, with a notice", async () => {
        const file = await readFile(
            "Name,Price,In stock [A],In stock [B]\nTea,3,1,2",
        );
        assert.deepEqual(file.listValues("name", "quantity"), [
            ["Tea", undefined],
        ]);
        assert.match(file.notices[0], /“In stock \[A\]” or “In stock \[B\]”/);
    });

    test("a code column of printed barcodes is both SKU and barcode", async () => {
        const file = await readFile("description;price;code\nWine;5;00112233");
        assert.deepEqual(file.listValues("name", "sku", "barcode"), [
            ["Wine", "00112233", "00112233"],
        ]);
    });

    test("unknown headers below a title can be chosen", async () => {
        const file = await readFile("Prislista\nVara;Pris\nTe;3,5", {
            columns: { name: "Vara", price: "Pris" },
        });
        assert.deepEqual(file.listValues("name", "price"), [["Te", "3.50"]]);
    });

    test("a file without a header keeps its first row", async () => {
        const file = await readFile("Tea,3\nMilk,2", {
            columns: { name: "Column 1", price: "Column 2" },
        });
        assert.deepEqual(file.listValues("name").flat(), ["Tea", "Milk"]);
    });

    test("a row split by an unquoted separator is skipped", async () => {
        const file = await readFile("Name,Price\nTea,3,50\nMilk,2");
        assert.deepEqual(file.listValues("name"), [["Milk"]]);
        assert.match(file.problems[0], /^2 .*more cells than the header/);
    });
});

describe("numbers", () => {
    for (const text of [
        "1 234,50",
        "1.234,5 €",
        "US$1,234.50",
        "1’234.50 CHF",
        "1.2345E+03",
        "１２３４.５",
    ]) {
        test(`${text} is 1234.50`, async () => {
            assert.deepEqual(
                (await readFile(`Name;Price\nTea;${text}`)).listValues("price"),
                [["1234.50"]],
            );
        });
    }

    for (const text of ["2 for 5", "1.2k", "3-4", "#REF!"]) {
        test(`${text} is not a number`, async () => {
            assert.match(
                (await readFile(`Name;Price\nTea;${text}`)).problems[0],
                /is not a number/,
            );
        });
    }

    test("an ambiguous number follows the rest of its column", async () => {
        const file = await readFile("Name;Price;Cost\nA;1.250;0.5\nB;3,50;0.5");
        assert.deepEqual(file.listValues("price").flat(), ["1250.00", "3.50"]);
    });

    test("an ambiguous number in a column of mixed formats is a question", async () => {
        const file = await readFile("Name;Price\nA;1,250\nB;3,50\nC;3.50");
        assert.deepEqual(listOptionLabels(file), [
            "1250 (thousands)",
            "1.25 (decimals)",
        ]);
    });

    test("extra decimals are rounded half up and listed", async () => {
        const { problems } = await readFile("Name,Price\nTea,0.125");
        assert.deepEqual(problems, [
            "2 Price: Price “0.125” is rounded to 0.13.",
        ]);
    });

    test("a tax rate that may be a fraction is left off", async () => {
        const { problems } = await readFile("Name,Price,Tax rate\nTea,1,0.16");
        assert.match(problems[0], /could be 0.16% or 16%/);
    });
});

describe("dates", () => {
    const readDates = (...texts) =>
        readFile(
            ["Name;Date", ...texts.map(text => `Ana;${text}`)].join("\n"),
            { kind: "customers" },
        );

    for (const text of [
        "2024-03-25T09:30:00Z",
        "20240325",
        "25/03/2024",
        "3/25/24",
        "25-MAR-24",
        "Monday, March 25th, 2024",
        "25 de marzo de 2024",
        "45376",
    ]) {
        test(`${text} is 2024-03-25`, async () => {
            assert.deepEqual(
                (await readDates(text)).listValues("balanceDate"),
                [["2024-03-25"]],
            );
        });
    }

    test("an ambiguous date follows the rest of its column", async () => {
        const file = await readDates("01/02/2024", "01/25/2024");
        assert.deepEqual(file.listValues("balanceDate").flat(), [
            "2024-01-02",
            "2024-01-25",
        ]);
    });

    test("an ambiguous date alone is a question", async () => {
        assert.deepEqual(listOptionLabels(await readDates("01/02/2024")), [
            "1 February 2024",
            "2 January 2024",
        ]);
    });
});
