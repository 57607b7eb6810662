// The names and usual amounts that generated households are made from. Amounts are in minor units.
import type { AccountKind, Frequency, RecurringRecord } from '../../src';

export interface CategorySketch {
  name: string;
  color: string;
  icon: string;
  payees: string[];
  usual: number;
}

function sketch(name: string, color: string, icon: string, usual: number, payees: string): CategorySketch {
  return { name, color, icon, usual, payees: payees.split(', ') };
}

/** The most used first. The small household takes the first eight. */
export const SPENDING: CategorySketch[] = [
  sketch('Groceries', '#F59E0B', 'shopping-basket', 5200, 'Corner Grocer, Farm Market, Bakery, Épicerie du Quai'),
  sketch('Eating out', '#EF4444', 'cutlery', 2800, 'Café Central, Noodle Bar, Pizza Oven, Lunch Counter'),
  sketch('Transport', '#6366F1', 'car', 3500, 'Fuel Stop, City Transit, Car Park, Taxi'),
  sketch('Fun', '#EC4899', 'ticket', 2400, 'Cinema, Bookshop, Museum, Bowling Alley'),
  sketch('Health', '#14B8A6', 'medkit', 3000, 'Pharmacy, Dental Clinic, Optician'),
  sketch('Housing', '#2563EB', 'home', 4500, 'Hardware Store, Plumber, Locksmith'),
  sketch('Utilities', '#0EA5E9', 'bolt', 4000, 'Water Works, Phone Top-up'),
  sketch('Subscriptions', '#A855F7', 'film', 900, 'App Shop, Newsstand'),
  sketch('Clothing', '#F97316', 'shopping-bag', 6000, 'Shoe Shop, Outfitter, Tailor'),
  sketch('Pets', '#84CC16', 'paw', 3200, 'Pet Supplies, Vet'),
  sketch('Gifts', '#D946EF', 'gift', 4000, 'Florist, Toy Shop'),
  sketch('Travel', '#06B6D4', 'plane', 18000, 'Railway, Hotel, Airline'),
  sketch('Insurance', '#64748B', 'shield', 7000, 'Mutual Insurer'),
  sketch('Education', '#8B5CF6', 'book', 5000, 'Evening School, Stationer'),
  sketch('Sport', '#22C55E', 'bicycle', 2600, 'Swimming Pool, Bike Repair'),
  sketch('Garden', '#65A30D', 'leaf', 2200, 'Plant Nursery'),
  sketch('Electronics', '#3B82F6', 'laptop', 9000, 'Computer Shop'),
  sketch('Personal care', '#FB7185', 'scissors', 2500, 'Barber, Drugstore'),
  sketch('Charity', '#E11D48', 'heart', 2000, 'Food Bank'),
  sketch('Fees', '#78716C', 'bank', 600, 'Bank Fee, Post Office'),
];

export const EARNING: CategorySketch[] = [
  sketch('Pay', '#10B981', 'money', 60000, 'Overtime, Bonus'),
  sketch('Other income', '#059669', 'plus', 40000, 'Interest, Flea Market Sale'),
];

export const ACCOUNTS: { name: string; kind: AccountKind }[] = [
  { name: 'Joint checking', kind: 'checking' },
  { name: 'Everyday card', kind: 'credit_card' },
  { name: 'Savings', kind: 'savings' },
  { name: 'Car loan', kind: 'loan' },
  { name: 'Index fund', kind: 'investment' },
  { name: 'Side work', kind: 'income_source' },
  { name: 'Cash', kind: 'other' },
];

export interface ItemSketch {
  name: string;
  kind: RecurringRecord['kind'];
  frequency: Frequency;
  usual: number;
  /** Null for a payment to a card. */
  category: string | null;
}

export const ITEMS: ItemSketch[] = [
  { name: 'Pay', kind: 'income', frequency: 'biweekly', usual: 210000, category: 'Pay' },
  { name: 'Rent', kind: 'bill', frequency: 'monthly', usual: 140000, category: 'Housing' },
  { name: 'Streaming', kind: 'subscription', frequency: 'monthly', usual: 1500, category: 'Subscriptions' },
  { name: 'Card payment', kind: 'bill', frequency: 'monthly', usual: 30000, category: null },
  { name: 'Electricity', kind: 'bill', frequency: 'quarterly', usual: 24000, category: 'Utilities' },
  { name: 'Vegetable box', kind: 'subscription', frequency: 'weekly', usual: 2200, category: 'Groceries' },
  { name: 'Phone plan', kind: 'bill', frequency: 'monthly', usual: 3500, category: 'Utilities' },
  { name: 'Home insurance', kind: 'bill', frequency: 'yearly', usual: 48000, category: 'Insurance' },
  { name: 'Gym', kind: 'subscription', frequency: 'monthly', usual: 4000, category: 'Sport' },
  { name: 'Transit pass', kind: 'bill', frequency: 'monthly', usual: 8000, category: 'Transport' },
];

export const GOALS = ['Emergency fund', 'Summer trip', 'New sofa', 'House deposit', 'Bicycles', 'Kitchen'];
export const NOTES = ['For the weekend', 'Split later', 'Birthday', 'On sale', 'Paid in person', 'Crème brûlée'];
export const GOODS = ['Bread', 'Milk', 'Apples', 'Soap', 'Coffee', 'Batteries', 'Rice'];

/** The nth of a list that starts again when it runs out, and its name with the round added. */
export function nth<Item>(items: readonly Item[], n: number): { item: Item; named(name: string): string } {
  const round = Math.floor(n / items.length);
  return { item: items[n % items.length]!, named: (name) => (round ? `${name} ${round + 1}` : name) };
}
