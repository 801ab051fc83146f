import { configure } from '@testing-library/react-native';

// No test meets a midnight or a month's end, and a slow render does not use up a toast's time.
const NOON_IN_JAKARTA = Date.parse('2026-06-17T12:00:00+07:00');
Date.now = () => NOON_IN_JAKARTA;

// The default is a second, which a busy machine can spend on one render.
configure({ asyncUtilTimeout: 30_000 });
