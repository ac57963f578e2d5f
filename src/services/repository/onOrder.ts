/** The units of the product `p` that are still to come. */
export const ON_ORDER =
  "(SELECT coalesce(sum(due), 0) FROM order_lines WHERE product_id = p.id AND due > 0)";
