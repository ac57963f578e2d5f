// Header words of Shopify, Square, Loyverse, WooCommerce, Zoho and Odoo, and everyday ones in
// English, Spanish, Portuguese, French, German and Italian. They are written without case, accents,
// punctuation or linking words (of, de, di), and 1 stands for any number.
import type { ImportField } from "@/src/types/import";

/** What a column is for: a field, or a clue to which rows belong together. */
export type Role = ImportField | "handle" | "option" | "id" | "parent" | "attribute" | "location";

/** Each role's words, in groups from the surest to the least sure. Those of one group fit equally. */
export const HEADER_WORDS: Record<Role, string[]> = {
  name: [
    `product name, item name, article name, product title, item title, composite item name, nombre producto,
     nombre articulo, nome produto, nome artigo, nom produit, nom article, produktname, artikelname,
     artikelbezeichnung, produktbezeichnung, nome prodotto, nome articolo, product service name,
     libelle article, libelle produit, designation article, designation produit`,
    `name, title, nombre, titulo, nome, nom, titre, designation, libelle, designacao, bezeichnung,
     titel, titolo, denominazione, denominacion, particulars, product service`,
    "product, products, producto, productos, produto, produtos, produit, produits, produkt, prodotto, prodotti",
    `item, items, article, articles, goods, stock item, display name, part, part name, articulo,
     artigo, mercadoria, artikel, ware, articolo`,
  ],
  quantity: [
    `quantity, qty, qnty, stock, in stock, on hand, stock on hand, quantity on hand, qty on hand,
     quantity in stock, qty in stock, units in stock, stock quantity, stock qty, stock level, qoh, soh,
     stock count, current stock, current quantity, new quantity, on hand current, on hand new,
     closing stock, inventory, inventory quantity, inventory qty, variant inventory qty, qty available,
     total quantity, total qty, total stock, cantidad, cant, existencia, existencias, inventario,
     en inventario, cantidad a mano, quantidade, qtd, qtde, estoque, em estoque, quantidade em maos,
     quantite, qte, en stock, quantite en stock, menge, bestand, lagerbestand, anzahl, stuckzahl,
     auf lager, vorratige menge, quantita, qta, giacenza, giacenze, scorta, scorte, in magazzino, quantita in possesso`,
    `count, units, pieces, pcs, available, balance, unidades, disponible, disponivel, saldo, unites,
     stuck, lager, pezzi, disponibile, disponibilita, magazzino, remaining, left, uds, restante,
     restant, reste, restbestand, rimanenza, no units, number units, how many`,
    `opening stock, initial stock, starting stock, starting inventory, beginning inventory,
     stock inicial, estoque inicial, stock initial, anfangsbestand`,
  ],
  unitPriceMinor: [
    `selling price, sell price, sales price, retail price, regular price, default price,
     variant price, precio venta, precio normal, precio publico, pvp, preco venda, valor venda,
     prix vente, tarif regulier, verkaufspreis, vk, vk preis, regularer preis, prezzo vendita,
     p venta, p venda, pv ht, pv ttc`,
    `price, unit price, price each, price per unit, price per item, item price, product price,
     new price, sale price, list price, retail, sell, selling, precio, precio unitario, venta, preco,
     preco unitario, valor unitario, venda, prix, prix unitaire, pu, pv, tarif, preis, einzelpreis,
     stuckpreis, prezzo, prezzo unitario, prezzo listino, p unit, p unitario, valor unit, vlr unit,
     pu ht, pu ttc, nettopreis, bruttopreis`,
    "rate, sales rate, each, rrp, msrp, mrp, uvp",
  ],
  costMinor: [
    `cost, unit cost, cost price, cost per item, cost per unit, default unit cost, variant cost,
     buy price, buying price, purchase price, purchase rate, standard price, costo, coste,
     precio compra, precio costo, precio coste, custo, preco custo, preco compra, cout, prix achat,
     prix revient, einkaufspreis, einstandspreis, ek, ek preis, kosten, prezzo acquisto, prezzo costo`,
    `purchase cost, average cost, buy, buying, purchase, supplier price, vendor price, trade price,
     wholesale price, wholesale, costo compra, compra, achat, cout achat, pa, pa ht, einkauf, acquisto,
     vendors price, price paid, price bought, bought price, purchased price, landed price`,
  ],
  categoryName: [
    "category, category name, reporting category, item category, categoria, categorie, kategorie, warengruppe",
    "categories, categorias, kategorien",
    `type, department, dept, group, product group, item group, family, collection, section, grupo,
     familia, departamento, rubro, famille, rayon, gruppe, artikelgruppe, produktgruppe, gruppo,
     famiglia, reparto`,
    `product category, categ id, categoria producto, categoria produto, categorie produit,
     categorie article, produktkategorie, categoria prodotto, product category name, categ id name`,
    "product type, item type, custom product type, kind, tipo, typ",
  ],
  sku: [
    "sku, variant sku, item sku, product sku, sku code, sku no, sku number, codigo sku, ugs",
    `code, item code, product code, stock code, item no, item number, product no, product number,
     stock no, stock number, article no, article number, ref, reference, internal reference,
     default code, codigo, cod, codigo producto, codigo produto, codigo articulo, clave, referencia,
     referencia interna, reference interne, code article, code produit, artikelnummer, artikelnr,
     artikel nr, art nr, artnr, interne referenz, codice, codice articolo, codice prodotto,
     riferimento, riferimento interno`,
    `barcode, bar code, variant barcode, ean, ean 1, upc, gtin, isbn, plu, part no, part number,
     codigo barras, code barre, code barres, strichcode, codice a barre`,
    "product id, item id, inventory id, stock id",
  ],
  lowStockLevel: [
    `low stock level, low stock, low stock amount, reorder level, reorder point, reorder at,
     re order level, re order point, stock alert count, stock alert, min stock, minimum stock,
     min qty, minimum quantity, stock minimo, existencias bajas, inventario bajo, cantidad minima,
     cantidad bajo inventario, punto pedido, estoque minimo, estoque baixo, quantidade minima,
     stock minimum, stock mini, stock faible, seuil alerte, stock alerte, mindestbestand,
     meldebestand, geringer lagerbestand, niedriger bestand, scorta minima, punto riordino,
     geringe lagermenge, montant stock faible, quantidade baixa estoque, quantita in magazzino bassa`,
    `min, minimum, reorder, par, par level, safety stock, threshold, minimo, minima, seuil, mindestmenge,
     stock securite, stock seguridad, estoque seguranca, sicherheitsbestand, scorta sicurezza`,
  ],
  supplierName: [
    `supplier, suppliers, supplier name, primary supplier, vendor, vendors, vendor name,
     default vendor name, preferred vendor, vendors vendor, proveedor, proveedores, fornecedor, fornecedores,
     fournisseur, fournisseurs, lieferant, lieferanten, fornitore, fornitori`,
    "distributor, wholesaler, bought from, distribuidor, grossiste, anbieter",
  ],
  description: [
    `description, item description, product description, sales description, description sale, desc,
     body html, descripcion, descricao, beschreibung, artikelbeschreibung, descrizione,
     descripcion producto, descripcion articulo, descricao produto, descricao item, descricao artigo,
     description produit, description article, produktbeschreibung, descrizione prodotto,
     descrizione articolo`,
    `short description, details, descripcion corta, detalle, descricao curta, description courte,
     kurzbeschreibung, breve descrizione`,
  ],
  handle: ["handle, url handle"],
  option: [
    `variation name, variant name, variation, variant, variante, variant values, nombre variante,
     nombre variacion, nome variante, nome variacao, nom variante, nom variation, variantenname`,
    `option 1 value, option value 1, opcion 1 valor, opcao 1 valor, valor opcao 1, option 1 valeur,
     valeur option 1, option 1 wert, opzione 1 valore, valore opzione 1`,
  ],
  id: ["id"],
  parent: ["parent, superior, ascendente, ubergeordnetes produkt, genitore"],
  attribute: ["attribute 1 value s"],
  location: [
    `location, location name, warehouse, warehouse name, store, branch, ubicacion, sucursal, almacen,
    localizacao, loja, emplacement, entrepot, standort, lagerort, filiale, sede, ubicazione`,
  ],
};

export const LINKING_WORDS = "of, de, del, do, da, du, d, l, la, di";

/** A longer header that has one of these is about something else: "Stock value", "Compare at price". */
export const OTHER_MATTERS = `total, subtotal, line, x, qty price, quantity price, price qty, price quantity,
  extended, ext, sum, value, worth, compare, was, old,
  previous, original, before, discount, discounted, margin, markup, profit, change, difference, sold,
  sales, order, ordered, incoming, committed, reserved, unavailable, forecast, forecasted, received,
  damaged, out, max, maximum, optimal, included, mapped, pack, case, box, measure, 
  quantity per, qty per, units per, reorder quantity, reorder qty, in reorder, time, days, date, id,
  code, account, method, tracker, policy, enabled, status, location, weight, shipping, meta, metafields,
  importe, valor, valeur, montant, wert, gesamt, summe, totale, valore, importo, anterior, antigo,
  ancien, barre, alter, comparacion, descuento, desconto, remise, rabatt, sconto, oferta, offerta,
  rebajado, promo, promocional, vendida, vendido, vendue, verkauft, venduta, prevista, prevue, maximo,
  optimo, ideal, componente, proveedor, fornecedor, fournisseur, lieferant, fornitore, supplier, vendor, paid`;

/** These mean a field only as a whole header: "Rate" is a price, and "Tax rate" is not. */
export const ONLY_ALONE = `rate, each, count, units, pieces, pcs, available, balance, par, pa, pu, cant, lager,
  unidades, unites, stuck, pezzi, disponible, disponivel, disponibile, saldo, venta, venda, magazzino,
  remaining, left, uds, restante, restant, reste, rimanenza, no units, number units, how many`;
