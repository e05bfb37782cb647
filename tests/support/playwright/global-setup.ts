export { setUpTestRun as default } from "../test-run";
