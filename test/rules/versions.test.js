import assert from "node:assert/strict";
import { test } from "node:test";
import { isVersionBelow } from "../../rules/versions.js";

test("versions compare by number, not as text", () => {
    assert.equal(isVersionBelow("1.9.0", "1.10.0"), true);
    assert.equal(isVersionBelow("1.10.0", "1.9.0"), false);
});

test("a two-part version equals its three-part form", () =>
    assert.equal(isVersionBelow("1.0", "1.0.0"), false));

test("an unknown installed version is never below the minimum", () =>
    assert.equal(isVersionBelow("unknown", "9.0.0"), false));
