import { createAsyncStorage } from "@react-native-async-storage/async-storage";

// Not the default export: that is the legacy store, with a size cap and no atomic batches.
export const storage = createAsyncStorage("tillgrove");
