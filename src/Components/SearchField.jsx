import TextField from "./TextField.jsx";

const SearchField = props => (
    <TextField icon="search" kind="code" enterKeyHint="search" {...props} />
);

export default SearchField;
