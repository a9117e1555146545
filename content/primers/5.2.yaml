summary: Risk management finds what could go wrong, sizes it by likelihood and impact, and chooses a response. Expect to do some arithmetic.
sections:
  - heading: Find it and track it
    body:
      - Risk identification comes first. Assessments may be one-time (planned for one project), ad hoc (prompted by an event), recurring or continuous. Each risk goes into the risk register with a risk owner. Key risk indicators give early warning, and crossing a risk threshold forces action.
      - Leadership's broad stance is its risk appetite, which is expansionary, neutral or conservative. Risk tolerance is the measurable variation it will bear in one area.
  - heading: Size it
    body:
      - Qualitative analysis uses ratings such as low and high. Quantitative analysis uses money.
      - Asset value times exposure factor, the percentage lost, gives the single loss expectancy (SLE). SLE times the annualized rate of occurrence (ARO) gives the annualized loss expectancy (ALE). A $200,000 asset that loses half its value once in ten years has an SLE of $100,000, an ARO of 0.1 and an ALE of $10,000.
      - A control pays off when it costs less each year than the ALE it removes. The risk left after controls is residual risk.
  - heading: Plan for downtime
    body:
      - A business impact analysis identifies critical processes and sets their recovery targets. Picture the failure on a timeline. The recovery point objective (RPO) looks back to the last good copy of the data, and the recovery time objective (RTO) looks ahead to restored service.
      - If the last backup ran at 9:00, the failure came at 10:00 and service returned at 13:00, you lost one hour of data and had three hours of downtime.
contrasts:
  - heading: Which strategy?
    terms:
      - term: Mitigate
        cue: Add controls and carry on.
      - term: Transfer
        cue: An insurer or supplier pays for the loss.
      - term: Avoid
        cue: Stop the activity.
      - term: Accept
        cue: Knowingly live with it, and record the decision.
  - heading: Exception or exemption?
    terms:
      - term: Exception
        cue: The rule still applies, but a deviation is approved until a set date.
      - term: Exemption
        cue: A standing release from the rule.
  - heading: Which time metric?
    terms:
      - term: RTO
        cue: Target for how long the system may be down.
      - term: RPO
        cue: Target for how much data may be lost. Sets backup frequency.
      - term: MTTR
        cue: Mean time to repair, a measured average. Lower is better.
      - term: MTBF
        cue: Mean time between failures, a measure of reliability. Higher is better.
sources:
  - NIST SP 800-39, section 3.3
  - NIST SP 800-221, section 3.1.2
  - NIST SP 800-34 Rev. 1, section 3.2.1
