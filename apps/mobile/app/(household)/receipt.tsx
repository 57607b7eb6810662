export { ReceiptScreen as default } from '@/components/activity/ReceiptScreen';
