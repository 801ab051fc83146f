import {
  can,
  type Changes,
  type Member,
  type Product,
  type Role,
  type Sale,
  type SaleLine,
} from '@cashier/core';

// Lists of what is allowed, so that a field added to a record stays hidden until it is named here.

const MEMBER_FIELDS = [
  'id',
  'businessId',
  'userId',
  'displayName',
  'role',
  'active',
  'shiftStart',
] as const satisfies (keyof Member)[];

const PRODUCT_FIELDS = [
  'id',
  'businessId',
  'categoryId',
  'name',
  'sku',
  'barcode',
  'unit',
  'price',
  'trackStock',
  'stockQty',
  'lowStockAt',
  'hasMoves',
  'hasReceived',
  'photoKey',
  'isIngredient',
  'sellable',
  'archived',
  'updatedAt',
  'tiers',
  'recipe',
] as const satisfies (keyof Product)[];

const SALE_FIELDS = [
  'id',
  'businessId',
  'number',
  'memberId',
  'createdAt',
  'receivedAt',
  'subtotal',
  'discount',
  'taxRatePct',
  'tax',
  'total',
  'paymentMethod',
  'tendered',
  'change',
  'status',
  'voidReason',
  'voidedAt',
  'voidedBy',
] as const satisfies (keyof Sale)[];

const LINE_FIELDS = [
  'id',
  'saleId',
  'productId',
  'bundleId',
  'name',
  'qty',
  'unitPrice',
  'tierApplied',
] as const satisfies (keyof SaleLine)[];

function pick<T, Field extends keyof T>(record: T, fields: readonly Field[]): Pick<T, Field> {
  return Object.fromEntries(fields.map((field) => [field, record[field]])) as Pick<T, Field>;
}

export function memberFor(role: Role, member: Member): Member {
  return can(role, 'manageBusiness') ? member : pick(member, MEMBER_FIELDS);
}

export function saleFor(role: Role, sale: Sale): Sale {
  if (can(role, 'seeBooks')) return sale;
  return { ...pick(sale, SALE_FIELDS), lines: sale.lines.map((line) => pick(line, LINE_FIELDS)) };
}

export function changesFor(role: Role, changes: Changes): Changes {
  const members = changes.members.map((member) => memberFor(role, member));
  if (can(role, 'seeBooks')) return { ...changes, members };
  return {
    ...pick(changes, ['businesses', 'categories', 'bundles', 'attendance']),
    members,
    products: changes.products.map((product) => pick(product, PRODUCT_FIELDS)),
    sales: changes.sales.map((sale) => saleFor(role, sale)),
    expenses: [],
  };
}
