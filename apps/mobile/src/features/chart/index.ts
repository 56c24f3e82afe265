export { ChartTab } from "./chart-tab";
