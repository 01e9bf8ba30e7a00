import { configure } from "@testing-library/react-native";

// Fake time: long enough for the request timeout and the queue's backoff.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
    jest.useFakeTimers({ now: new Date("2027-01-08T12:00:00Z") });
    jest.spyOn(console, "error").mockClear();
});

// React and React Native report invalid props and styles through console.error.
afterEach(() => expect(console.error).not.toHaveBeenCalled());
