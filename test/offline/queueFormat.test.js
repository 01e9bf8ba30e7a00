import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpTestServer } from "../support/testServer.js";
import { setUpSellingTill } from "../support/testTill.js";

const server = await setUpTestServer();

// Phones hold entries like this one across app updates. Never edit it; add a new format beside it.
const buildVersion1Text = ({ saleId, stateFields, shift, product }) => `{
    "formatVersion": 1, "sequence": 7, ${stateFields}, "serverUrl": "${server.url}",
    "sale": {
        "id": "${saleId}", "branchId": "${shift.branchId}", "shiftId": "${shift.id}",
        "customerId": null, "createdAt": "2027-01-08T10:15:00.000Z",
        "lines": [{"productId": "${product.id}", "qty": "2.000", "unitPrice": "100.00"}],
        "discount": {"kind": "percent", "value": "10.00"},
        "payments": [{"method": "cash", "amount": "200.00"}],
        "requestApproval": false
    },
    "receipt": {
        "id": "${saleId}", "branchId": "${shift.branchId}", "shiftId": "${shift.id}",
        "customerId": null, "createdAt": "2027-01-08T10:15:00.000Z",
        "status": "completed", "offline": true, "userName": "Cashier", "customerName": null,
        "subtotal": "200.00", "discountTotal": "20.00", "total": "180.00", "taxTotal": "0.00", "change": "20.00",
        "payments": [{"method": "cash", "tendered": "200.00", "amount": "180.00"}],
        "lines": [{
            "name": "Product 1", "unit": "each", "qty": "2.000",
            "unitPrice": "100.00", "subtotal": "200.00", "total": "180.00"
        }],
        "returns": []
    }
}`;

const sendStoredEntry = async (context, saleId, stateFields) => {
    const { shop, till, shift, product } = await setUpSellingTill(
        context,
        server,
    );
    till.disk.set(
        `queue/${saleId}`,
        buildVersion1Text({ saleId, stateFields, shift, product }),
    );
    await till.restart();
    await till.saleQueue.flushEntries();
    return shop;
};

test("a waiting entry of formatVersion 1 loads and is sent", async context => {
    const saleId = "3f0c9a52-6d1e-4b7a-9c35-8e2f41d7a601";
    const shop = await sendStoredEntry(context, saleId, '"state": "waiting"');

    const sale = await shop.admin.get(`/sales/${saleId}`);

    assert.deepEqual(
        [sale.status, sale.total, sale.change],
        ["completed", "180.00", "20.00"],
    );
});

test("a refused entry of formatVersion 1 loads and is reported", async context => {
    const saleId = "3f0c9a52-6d1e-4b7a-9c35-8e2f41d7a602";
    const shop = await sendStoredEntry(
        context,
        saleId,
        '"state": "refused", "refusal": "That shift was not found."',
    );

    const [flag] = await shop.listFlags();

    assert.equal(
        flag.details.description,
        "Paid by cash: 180.00\n2 × Product 1: 180.00",
    );
});
