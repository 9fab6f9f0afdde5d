import { execSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

// Metro compiles this import. Here `registerCSS` runs the same compiler on the same Tailwind output.
jest.mock('@/global.css', () => ({}));

const nativeCss = execSync('npx tailwindcss --input global.css', {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: 'utf8',
  stdio: 'pipe',
});

// This must precede the import of any module that creates elements at its top level.
setupAllComponents();

beforeEach(() => registerCSS(nativeCss, { inlineRem: 16 }));
