export { InstrumentScreen as default } from "../../src/features/instrument/instrument-screen";
