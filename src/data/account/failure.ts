export { describeFailure } from "../sync/describeFailure";
