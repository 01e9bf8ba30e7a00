import { render } from "@testing-library/react-native";
import { Profiler } from "react";

const assertStringsInsideText = node => {
    for (const child of node.children ?? []) {
        if (typeof child !== "string") {
            assertStringsInsideText(child);
        } else if (node.type !== "Text") {
            throw new Error(
                `The string "${child}" is a child of <${node.type}>, not of <Text>`,
            );
        }
    }
};

/**
 * Renders `element`, and throws on any commit with a string outside Text, which a browser accepts
 * and a phone does not. The testing library's `unstable_validateStringsRenderedWithinText` has the
 * same purpose, but in 13.3.3 it throws a ReferenceError on every render.
 */
export const renderWithTextCheck = element => {
    let result = null;
    const checkTree = () =>
        [result?.toJSON() ?? []].flat().forEach(assertStringsInsideText);
    result = render(
        <Profiler id="textCheck" onRender={checkTree}>
            {element}
        </Profiler>,
    );
    checkTree();
};
