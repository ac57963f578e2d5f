export { ProductScreen as default } from "@/src/components/stock/ProductScreen";
