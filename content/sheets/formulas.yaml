title: Formulas
summary: The calculations behind risk, recovery and key strength questions, each with a worked example.
groups:
  - heading: Risk in money
    rows:
      - term: Exposure factor (EF)
        value: Loss ÷ asset value
        detail: The percentage of an asset's value that one event destroys. A flood that ruins $50,000 of a $200,000 server room has an EF of 25%.
      - term: Single loss expectancy (SLE)
        value: Asset value × EF
        detail: The cost of one event. For that room, $200,000 × 25% = $50,000.
      - term: Annualized rate of occurrence (ARO)
        value: Events ÷ years
        detail: The events expected in a year. One flood in 10 years is 1 ÷ 10 = 0.1, and one event a quarter is 4.
      - term: Annualized loss expectancy (ALE)
        value: SLE × ARO
        detail: The expected cost per year. For the flood, $50,000 × 0.1 = $5,000.
      - term: Yearly value of a control
        value: Drop in ALE − yearly cost
        detail: Pumps that cost $1,500 a year and cut the ALE from $5,000 to $1,000 are worth $4,000 − $1,500 = $2,500. A negative result means that the control costs more than it saves.
      - term: Return on investment (ROI)
        value: Net gain ÷ cost
        detail: Those pumps gain $2,500 for $1,500 spent, and $2,500 ÷ $1,500 is about 167%.

  - heading: Risk in ratings
    rows:
      - term: Risk score
        value: Likelihood × impact
        detail: On scales of 1 to 5, a likelihood of 4 and an impact of 3 score 4 × 3 = 12. The score ranks risks against each other and is not an amount of money.

  - heading: Reliability
    rows:
      - term: Mean time between failures (MTBF)
        value: Running time ÷ failures
        detail: Higher is better. A server that ran for 2,994 hours and failed 3 times has an MTBF of 2,994 ÷ 3 = 998 hours.
      - term: Mean time to repair (MTTR)
        value: Repair time ÷ repairs
        detail: Lower is better. If its three repairs took 1, 2 and 3 hours, the MTTR is 6 ÷ 3 = 2 hours.
      - term: Availability
        value: MTBF ÷ (MTBF + MTTR)
        detail: The share of time that a system works. For that server, 998 ÷ (998 + 2) = 99.8%.
      - term: Allowed downtime
        value: Period × (1 − availability)
        detail: An SLA of 99.9% allows 8,760 hours × 0.001 = 8.76 hours a year. Each further nine divides that by 10, so 99.999% allows about 5 minutes.

  - heading: Recovery targets
    source: NIST SP 800-34 Rev. 1, section 3.2.1
    rows:
      - term: Recovery point objective (RPO)
        value: Backup interval ≤ RPO
        detail: The worst loss is everything since the last backup. Nightly backups can lose 24 hours, so a 4-hour RPO needs at least 24 ÷ 4 = 6 evenly spaced backups a day.
      - term: Recovery time objective (RTO)
        value: RTO + catch-up time ≤ MTD
        detail: If the maximum tolerable downtime (MTD) is 8 hours and re-entering orders takes 2, the RTO can be at most 8 − 2 = 6 hours.

  - heading: Backup sets to restore
    source: NIST SP 800-34 Rev. 1, section 5.1.2
    rows:
      - term: Incremental
        value: Full + every incremental
        detail: With a full backup on Sunday and incrementals on the nights after it, a failure on Thursday morning needs Sunday, Monday, Tuesday and Wednesday, which is 4 sets.
      - term: Differential
        value: Full + latest differential
        detail: With differentials on those nights instead, the same failure needs only Sunday and Wednesday, which is 2 sets.

  - heading: Keys and passwords
    rows:
      - term: Symmetric keys for n people
        value: n × (n − 1) ÷ 2
        detail: Every pair needs a secret of its own, so 10 people need 10 × 9 ÷ 2 = 45 keys.
      - term: Asymmetric keys for n people
        value: 2 × n
        detail: Each person has one public and one private key, so 10 people need 2 × 10 = 20 keys.
      - term: Possible keys
        value: 2 ^ bits
        detail: Each added bit doubles the work of brute force. An 8-bit key has 2 ^ 8 = 256 values, and a 9-bit key has 512.
      - term: Possible passwords
        value: Symbols ^ length
        detail: A 4-digit PIN has 10 ^ 4 = 10,000 values, and a 6-digit PIN has 1,000,000.

  - heading: Biometric errors
    rows:
      - term: False acceptance rate (FAR)
        value: Accepted ÷ impostor tries
        detail: The security failure. A reader that admits 2 of 10,000 impostors has a FAR of 2 ÷ 10,000 = 0.02%.
      - term: False rejection rate (FRR)
        value: Rejected ÷ genuine tries
        detail: The usability failure. A reader that turns away 30 of 1,000 enrolled users has an FRR of 30 ÷ 1,000 = 3%.
      - term: Crossover error rate (CER)
        value: Where FAR = FRR
        detail: Tuning a reader trades one error for the other. If both are 1% at some setting, the CER is 1%, which beats a reader with a CER of 2%.
