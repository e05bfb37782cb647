export interface Account {
  email: string;
  password: string;
  displayName: string;
  phone?: string;
}

export const SAMPLE_PASSWORD = "kilopost-dev";

export const OPERATOR_ACCOUNT: Account = {
  email: "dispatcher@kilopost.test",
  password: SAMPLE_PASSWORD,
  displayName: "Anna Weber",
  phone: "+49 30 23125 100",
};

/** Has no delivery, so that it can join the unused one. */
export const DRIVER_ACCOUNT: Account = {
  email: "driver@kilopost.test",
  password: SAMPLE_PASSWORD,
  displayName: "Marek Kowalski",
  phone: "+49 30 23125 101",
};
