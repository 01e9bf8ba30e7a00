import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { credentialsSchema } from "../../../rules/schemas/auth.js";
import { signIn } from "../../Api/auth.js";
import { isConnectionError } from "../../Api/client.js";
import {
    BrandMark,
    Button,
    Card,
    Divider,
    FormText,
    KeyboardAvoider,
    Notice,
    Row,
    Text,
} from "../../Components/index.js";
import { useRuntime } from "../../Config/runtimeContext.js";
import { corners, gradients, sizes, space } from "../../Config/theme.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";
import { applyProfile } from "../../stores/sessionStore.js";
import ServerAddressSheet from "./ServerAddressSheet.jsx";

const SignInScreen = ({ navigation }) => {
    const { Gradient, appVersion } = useRuntime();
    const { serverUrl } = useSession();
    const { top, bottom } = useSafeAreaInsets();
    const [isEditingServer, setIsEditingServer] = useState(!serverUrl);
    const form = useSubmitForm({
        schema: credentialsSchema,
        request: signIn,
        onSuccess: applyProfile,
        isReadOnly: true,
    });

    return (
        <Gradient
            colors={gradients.signIn}
            style={[
                styles.background,
                { paddingTop: top, paddingBottom: bottom },
            ]}
        >
            <KeyboardAvoider>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    <Card style={styles.card}>
                        <View style={styles.brand}>
                            <BrandMark size={80} />
                            <Text
                                variant="headline"
                                tone="brand"
                                role="heading"
                            >
                                Tillgrove
                            </Text>
                            <Text variant="caption" tone="muted" align="center">
                                Stock, sales and cash for every branch
                            </Text>
                        </View>
                        <FormText
                            form={form}
                            name="email"
                            label="Email"
                            kind="email"
                            icon="mail"
                            isPill
                            enterKeyHint="next"
                            onSubmitEditing={() => form.setFocus("password")}
                        />
                        <FormText
                            form={form}
                            name="password"
                            label="Password"
                            kind="password"
                            icon="lock"
                            autoComplete="current-password"
                            isPill
                            isLast
                        />
                        {form.error && (
                            <Notice
                                message={
                                    isConnectionError(form.error)
                                        ? "No connection"
                                        : form.error.message
                                }
                            />
                        )}
                        <Button
                            label="Sign in"
                            icon="log-in"
                            disabled={!serverUrl}
                            isBusy={form.isPending}
                            style={styles.submit}
                            onPress={form.submit}
                        />
                        <Button
                            label="Forgot password?"
                            variant="link"
                            disabled={!serverUrl}
                            onPress={() =>
                                navigation.navigate("ResetPassword", {
                                    email: form.getValues("email"),
                                })
                            }
                        />
                        <Divider />
                        <Row>
                            <Text variant="caption" tone="muted" grow>
                                Version {appVersion}
                            </Text>
                            <Button
                                label="Shop's server"
                                icon="server"
                                variant="link"
                                onPress={() => setIsEditingServer(true)}
                            />
                        </Row>
                    </Card>
                </ScrollView>
            </KeyboardAvoider>
            {isEditingServer && (
                <ServerAddressSheet onClose={() => setIsEditingServer(false)} />
            )}
        </Gradient>
    );
};

const styles = StyleSheet.create({
    background: { flex: 1 },
    content: { flexGrow: 1, padding: space.lg, justifyContent: "center" },
    card: {
        width: "100%",
        maxWidth: 420,
        alignSelf: "center",
        padding: space.lg,
        paddingBottom: space.sm,
        gap: sizes.cardGap,
    },
    brand: { alignItems: "center", gap: space.xs },
    submit: { borderRadius: corners.pill },
});

export default SignInScreen;
