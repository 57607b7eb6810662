export { AccountFormScreen as default } from '@/components/accounts/AccountFormScreen';
