export { CategoryScreen as default } from "@/src/components/stock/CategoryScreen";
