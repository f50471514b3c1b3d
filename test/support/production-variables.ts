export const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres:///unused',
  TOKEN_SECRET: '5f2b8c1e9a7d4036b1c8e2f4a6d09b73',
  PUBLIC_URL: 'https://numbers.example.test',
  SMTP_URL: 'smtp://127.0.0.1',
  BANK_NAME: 'Test Bank',
  BANK_ACCOUNT_NAME: 'Test Marketplace',
  BANK_IBAN: 'AE07 0331 2345 6789 0123 456',
};
