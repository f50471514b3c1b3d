const VENDOR_PACKAGES = [
  'nodemailer',
  'twilio',
  'stripe',
  'expo-server-sdk',
  '@aws-sdk',
  'raygun',
  'react-native-image-crop-picker',
  'react-native-webview',
  '@react-native-async-storage',
  '@react-native-community',
  'expo-(secure-store|notifications|document-picker|file-system|sharing)',
];

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'shipped-code-imports-no-tooling',
    from: { path: '^(core|server|app|entry)/' },
    to: { path: '^(dev|test|bench)/' },
  },
  {
    name: 'core-is-self-contained',
    from: { path: '^core/' },
    to: { path: '^(server|app|entry)/|node_modules/react' },
  },
  {
    name: 'core-and-app-import-no-node-modules',
    from: { path: '^(core|app)/' },
    to: { dependencyTypes: ['core'] },
  },
  { name: 'app-imports-only-core', from: { path: '^app/' }, to: { path: '^(server|entry)/' } },
  { name: 'server-imports-only-core', from: { path: '^server/' }, to: { path: '^(app|entry)/' } },
  {
    name: 'vendor-packages-only-in-entry',
    from: { path: '^(core|server|app)/' },
    to: { path: `node_modules/(${VENDOR_PACKAGES.join('|')})/` },
  },
  {
    name: 'app-imports-api-as-types',
    from: { path: '^(app|core|entry/(phone|web))/', pathNot: '^core/api/' },
    to: { path: '^core/api/|node_modules/zod/', dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'features-are-independent',
    from: { path: '^(app|server)/features/([^/]+)/' },
    to: { path: '^$1/features/', pathNot: '^$1/features/$2/' },
  },
  {
    name: 'app-shared-code-imports-no-features',
    from: { path: '^app/(api|state|ui)/' },
    to: { path: '^app/features/' },
  },
  {
    name: 'steps-import-no-features',
    from: { path: '^server/steps/' },
    to: { path: '^server/(features|http)/' },
  },
  {
    name: 'views-and-live-import-no-steps',
    from: { path: '^server/(views|live)/' },
    to: { path: '^server/(features|steps|http)/' },
  },
  {
    name: 'db-is-the-lowest-layer',
    from: { path: '^server/db/' },
    to: { path: '^server/(features|steps|views|live|http)/' },
  },
];

export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^entry/[^/]+/(dist|android|ios)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
