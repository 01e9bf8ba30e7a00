export const createDomElement = (tagName, properties) =>
    Object.assign(document.createElement(tagName), properties);
