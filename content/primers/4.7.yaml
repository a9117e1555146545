summary: Automation does a task without a person, and orchestration chains such tasks across tools. The exam asks you to name the use case, the benefit or the drawback that a situation shows.
sections:
  - heading: What gets automated
    body:
      - User provisioning creates accounts from role templates, updates security groups when people move, and disables access when they leave, so that no orphaned accounts remain. Resource provisioning builds servers with their protections included. Guard rails reject unsafe changes before they take effect.
      - Ticket creation gives each alert an owner, and escalation calls someone else when nobody responds. Continuous integration tests every code change. APIs connect all of these tools, and their keys belong in a vault, never in a script.
  - heading: What you gain
    body:
      - A script does the same thing every time, which keeps configurations standard and baselines enforced, even as the number of systems grows. It reacts in seconds, at any hour.
      - It is also a workforce multiplier, letting a small team cover more, and people freed from drudgery are more likely to stay. Frequent, rule-based tasks repay the effort soonest.
  - heading: What it costs
    body:
      - Automation repeats mistakes as faithfully as it repeats good work. It takes money to build and to maintain. Workflows that trigger each other become hard to predict, and a platform that runs everything can stop everything. Shortcuts pile up as technical debt, and each script needs someone who can still update it years later.
      - Test workflows before trusting them, limit how much one run may change, and keep a manual fallback.
contrasts:
  - heading: Before or after the change?
    terms:
      - term: Guard rails
        cue: Refuse an unsafe change before it happens.
      - term: Enforcing baselines
        cue: Puts a changed setting back afterward.
  - heading: Which benefit?
    terms:
      - term: Reaction time
        cue: Less delay between an alert and the response.
      - term: Workforce multiplier
        cue: The same people handle far more.
      - term: Employee retention
        cue: Fewer people burn out and leave.
  - heading: Which drawback?
    terms:
      - term: Complexity
        cue: Many parts interact in ways that nobody foresaw.
      - term: Single point of failure
        cue: One outage stops every workflow.
      - term: Technical debt
        cue: Past shortcuts make each change harder.
      - term: Ongoing supportability
        cue: Nobody will be able to maintain it.
