import { cleanupAsync } from '@testing-library/react-native/pure';

// Must be registered before the library's own hook, which yields to the event loop first. A timer
// or a response would then update the finished test's tree outside `act`.
afterEach(cleanupAsync);
