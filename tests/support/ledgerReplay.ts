// The ledger's rules, replayed on plain objects. Amounts are in a unit so small that no change of
// decimals rounds them, and each price change is worked out when it happens.
const MAX_QUANTITY = 9_999_999;
const MAX_PRICE = 99_999_999_999;

export class LedgerReplay {
  products = [];
  entries = [];
  /** By month number. */
  months = new Map();
  openMonth = -Infinity;
  clock = 0;
  /** What one minor unit is worth today. */
  unit = BigInt("1".padEnd(200, "0"));

  pricesOf({ price, cost }) {
    return {
      price: BigInt(price) * this.unit,
      cost: cost === null ? null : BigInt(cost) * this.unit,
    };
  }

  book(line, units, prices) {
    this.openMonth = Math.max(this.openMonth, this.clock);
    if (!this.months.has(this.openMonth))
      this.months.set(this.openMonth, { lines: {}, sales: new Map(), profit: 0n });
    const month = this.months.get(this.openMonth);
    const sum = (month.lines[line] ??= { price: 0n, cost: 0n });
    sum.price += BigInt(units) * prices.price;
    sum.cost += BigInt(units) * (prices.cost ?? 0n);
    return month;
  }

  /** Applies the action, and says whether it is allowed. */
  apply(action, ...input) {
    if (this[action](...input) === false) return false;
    const month = this.months.get(this.openMonth) ?? {};
    month.stock = this.products.map((product) => ({ ...product, ...this.pricesOf(product) }));
    return true;
  }

  add(product) {
    this.products.push(product);
    this.book("new", product.quantity, this.pricesOf(product));
  }

  edit(product, changes) {
    if (Object.entries(changes).every(([field, value]) => product[field] === value)) return;
    this.book("repriced", -product.quantity, this.pricesOf(product));
    Object.assign(product, changes);
    this.book("repriced", product.quantity, this.pricesOf(product));
  }

  touch() {
    this.book("repriced", 0, { price: 0n });
  }

  merge() {
    const later = [...this.months].filter(([month]) => month > this.clock);
    this.openMonth = this.clock;
    this.touch();
    const open = this.months.get(this.clock);
    for (const [month, { lines, sales, profit }] of later) {
      this.months.delete(month);
      for (const line in lines) this.book(line, 1, lines[line]);
      for (const [product, { units, value }] of sales) this.sell(open, product, units, value);
      open.profit += profit;
    }
  }

  sell({ sales }, product, units, value) {
    const sold = sales.get(product) ?? { units: 0, value: 0n };
    sales.set(product, { units: sold.units + units, value: sold.value + value });
  }

  move(from, category) {
    this.touch();
    for (const product of this.products) if (product.category === from) product.category = category;
  }

  delete(product) {
    this.products.splice(this.products.indexOf(product), 1);
    this.book("deleted", -product.quantity, this.pricesOf(product));
    for (const entry of this.entries)
      entry.lines = entry.lines.filter((line) => line.product !== product);
  }

  record(changes) {
    const lines = changes
      .filter(({ delta }) => delta !== 0)
      .map((line) => ({ prices: this.pricesOf(line.product), ...line }));
    const after = lines.map(({ product, delta }) => product.quantity + delta);
    if (after.some((quantity) => quantity < 0 || quantity > MAX_QUANTITY)) return false;
    for (const { product, delta, kind, prices } of lines) {
      product.quantity += delta;
      const month = this.book(kind, delta, prices);
      this.book("repriced", -delta, prices);
      this.book("repriced", delta, this.pricesOf(product));
      if (kind !== "sold") continue;
      this.sell(month, product, -delta, BigInt(-delta) * prices.price);
      if (prices.cost !== null) month.profit -= BigInt(delta) * (prices.price - prices.cost);
    }
    if (lines.length > 0) this.entries.push({ lines, isUndone: false });
  }

  undo(entry) {
    if (entry.isUndone || entry.lines.length === 0) return false;
    const opposite = entry.lines.map((line) => ({ ...line, delta: -line.delta }));
    if (this.record(opposite) === false) return false;
    entry.isUndone = true;
  }

  rescale(places) {
    const factor = 10 ** Math.abs(places);
    const moved = (amount) =>
      amount && (places > 0 ? amount * factor : Math.round(amount / factor));
    if (this.products.some(({ price, cost }) => moved(Math.max(price, cost)) > MAX_PRICE))
      return false;
    this.touch();
    for (const each of this.products) this.book("repriced", -each.quantity, this.pricesOf(each));
    this.unit = places > 0 ? this.unit / BigInt(factor) : this.unit * BigInt(factor);
    for (const each of this.products) {
      Object.assign(each, { price: moved(each.price), cost: moved(each.cost) });
      this.book("repriced", each.quantity, this.pricesOf(each));
    }
  }

  stockAt(month) {
    const booked = [...this.months.keys()].filter((each) => each <= month);
    return this.months.get(Math.max(...booked))?.stock ?? [];
  }
}
