import assert from "node:assert/strict";
import { beforeEach, describe, test } from "node:test";
import { createImporter, listProblems } from "../support/importFiles.js";
import { setUpTestServer } from "../support/testServer.js";
import { createTestShop } from "../support/testShop.js";

const server = await setUpTestServer();
const DEBTOR_FILE = [
    "Cliente;Teléfono;RFC;Límite de crédito;Saldo;Fecha",
    "Ana Peña;055 512 34;PEA800101;1.000,00;250,50;15/01/2024",
];
let shop;
let customers;

const listLedger = async ({ admin }) => {
    const [customer] = (await admin.get("/customers")).items;
    const { items } = await admin.get(`/customers/${customer.id}/ledger`);
    return items.map(({ source, amount, businessDay }) => [
        source,
        amount,
        businessDay,
    ]);
};

beforeEach(async () => {
    shop = await createTestShop(server, { timeZone: "America/Mexico_City" });
    customers = createImporter(shop, "customers");
});

test("an import stores details, limits and balances", async () => {
    await customers.importFile(DEBTOR_FILE);
    assert.deepEqual(
        await customers.listValues(
            "name",
            "phone",
            "taxId",
            "creditLimit",
            "balance",
        ),
        [["Ana Peña", "055 512 34", "PEA800101", "1000.00", "250.50"]],
    );
});

test("footnotes under the table do not become customers", async () => {
    await customers.importFile([
        ...DEBTOR_FILE,
        "",
        "* Saldos al cierre",
        "Generado el 31/01/2024",
    ]);
    assert.deepEqual(await customers.listValues("name"), [["Ana Peña"]]);
});

test("a name that starts like a footnote is kept within the table", async () => {
    await customers.importFile(["Name,Phone", "*Star Bar,", "Ana,"]);
    assert.equal((await customers.listValues("name")).length, 2);
});

describe("an opening balance", () => {
    for (const timeZone of ["Pacific/Honolulu", "Pacific/Auckland"]) {
        test(`keeps its date in ${timeZone}`, async () => {
            const distantShop = await createTestShop(server, { timeZone });
            await createImporter(distantShop, "customers").importFile(
                DEBTOR_FILE,
            );
            assert.deepEqual(await listLedger(distantShop), [
                ["opening_balance", "250.50", "2024-01-15"],
            ]);
        });
    }

    test("is aged as a debt, and is not a sale", async () => {
        await customers.importFile(DEBTOR_FILE);
        const getReport = async name =>
            (
                await shop.admin.get(
                    `/reports/${name}?from=2024-01-01&to=2024-03-01`,
                )
            ).items;
        assert.equal(
            (await getReport("receivables-ageing"))[0].buckets["31-60"],
            "250.50",
        );
        assert.deepEqual(
            (await getReport("sales-by-day")).filter(
                day => day.total !== "0.00",
            ),
            [],
        );
    });

    test("counts once over concurrent and repeated imports", async () => {
        await Promise.all(
            [1, 2, 3].map(() => customers.importFile(DEBTOR_FILE)),
        );
        assert.deepEqual(await customers.listValues("balance"), [["250.50"]]);
    });

    test("can be in the customer's favour", async () => {
        await customers.importFile(["Name,Balance", "Ana,(20.00)"]);
        assert.deepEqual(await customers.listValues("balance"), [["-20.00"]]);
    });

    for (const badDate of ["31/02/2024", "2999-01-01"]) {
        test(`dated ${badDate} waits for a corrected file`, async () => {
            const report = await customers.importFile([
                "Name,Balance,Date",
                `Ana,20,${badDate}`,
            ]);
            assert.match(
                listProblems(report).at(-1),
                /^2 Balance: .* today or earlier/,
            );

            await customers.importFile([
                "Name,Balance,Date",
                "Ana,20,2024-02-29",
            ]);
            assert.deepEqual(await listLedger(shop), [
                ["opening_balance", "20.00", "2024-02-29"],
            ]);
        });
    }
});

describe("a manager", () => {
    for (const header of ["Credit limit", "Opening balance"]) {
        test(`cannot import the column ${header}`, async () => {
            const { status } = await customers.sendFile(
                [`Name,${header}`, "Ana,50"],
                { commit: true },
                shop.manager,
            );
            assert.equal(status, 403);
            assert.deepEqual(await customers.listRecords(), []);
        });
    }

    test("can import customers by leaving limits and balances out", async () => {
        const { body } = await customers.sendFile(
            DEBTOR_FILE,
            {},
            shop.manager,
        );
        const { answer } = body.questions[0].options[0];
        await customers.sendFile(
            DEBTOR_FILE,
            { ...answer, commit: true },
            shop.manager,
        );
        assert.deepEqual(
            await customers.listValues("name", "creditLimit", "balance"),
            [["Ana Peña", "0.00", "0.00"]],
        );
    });
});

describe("matching stored customers", () => {
    test("a tax ID matches despite a new name and phone", async () => {
        await shop.addCustomer({
            name: "A. Pena",
            phone: "1",
            taxId: "pea-800101",
        });
        await customers.importFile(DEBTOR_FILE);
        assert.deepEqual(await customers.listValues("name", "phone"), [
            ["Ana Peña", "055 512 34"],
        ]);
    });

    test("a name matches without regard to case or accents, and unmapped fields stay", async () => {
        await shop.addCustomer({ name: "ANA PENA", creditLimit: "75.00" });
        await customers.importFile([
            "First name,Last name,Phone",
            "Ana,Peña,555",
        ]);
        assert.deepEqual(
            await customers.listValues("name", "phone", "creditLimit"),
            [["Ana Peña", "555", "75.00"]],
        );
    });

    test("namesakes with different phones stay two customers", async () => {
        await customers.importFile([
            "Name,Phone,Balance",
            "Ana,111,1",
            "Ana,222,2",
        ]);
        await customers.importFile([
            "Name,Phone,Balance",
            "Ana,2-22,2",
            "Ana,1-11,1",
        ]);
        assert.deepEqual(
            (await customers.listValues("phone", "balance")).sort(),
            [
                ["1-11", "1.00"],
                ["2-22", "2.00"],
            ],
        );
    });

    test("a row that may be a namesake or a new phone is skipped and listed", async () => {
        await shop.addCustomer({ name: "Ana", phone: "111" });
        const report = await customers.importFile([
            "Name,Phone,Balance",
            "Ana,222,5",
        ]);
        assert.match(listProblems(report)[0], /may be someone else/);
        assert.deepEqual(await customers.listValues("phone", "balance"), [
            ["111", "0.00"],
        ]);
    });

    test("a repeated row and a totals row add no debt", async () => {
        await customers.importFile([
            "Name,Balance",
            "Ana,5",
            "ana,5",
            "TOTAL,10",
        ]);
        assert.deepEqual(await customers.listValues("name", "balance"), [
            ["Ana", "5.00"],
        ]);
    });
});
