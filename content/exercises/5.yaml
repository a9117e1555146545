- id: x-sort-governance-statements
  title: Sort out a security handbook
  objective: "5.1"
  type: match
  prompt: A company's old security handbook mixes every kind of statement together, and you are splitting it into separate documents. Assign each sentence to the kind of document where it belongs.
  categories: [Policy, Standard, Procedure, Guideline]
  entries:
    - text: The company shall protect customer information in proportion to its sensitivity.
      category: Policy
      note: It commits the company to a goal and names no technology, so it can stand for years.
    - text: Laptop drives must be encrypted with AES-256.
      category: Standard
      note: It is compulsory and names one algorithm that an auditor can test for.
    - text: Open the directory console, select the departing user, click Disable, and record the time in the ticket.
      category: Procedure
      note: It walks one person through one task in a fixed sequence.
    - text: When working on a train, consider a seat where nobody can see your screen.
      category: Guideline
      note: The word "consider" leaves the choice to the traveler, so ignoring it breaks no rule.
    - text: Passwords must be at least 15 characters long.
      category: Standard
      note: A mandatory, measurable minimum turns a broad aim into a uniform requirement.
    - text: The board holds each department head accountable for the security of that department's information.
      category: Policy
      note: Assigning accountability across the organization is a top-level statement from leadership.
    - text: Four or five unrelated words often make a long password easier to remember.
      category: Guideline
      note: It suggests one way to meet the length rule without requiring that way.
  explanation: A policy states what leadership intends and who is accountable. A standard sets the specific, mandatory requirements that support it, and a procedure gives the steps for a task. A guideline is advice, and it is the only one of the four that is optional.
  source: NIST SP 800-12 Rev. 1, section 5.1

- id: x-quantify-risk-register
  title: Put numbers on a risk register
  objective: "5.2"
  type: table
  prompt: The finance director wants three risks expressed in dollars a year. Use the estimates to work out the SLE, ARO and ALE of each.
  exhibit: |
    Warehouse flood
      Stock worth $800,000; a flood ruins 25% of it
      Expected once in 20 years
    Laptop theft
      200 laptops worth $1,500 each;
        none is recovered
      Expected twice a quarter, one laptop each time
    Ransomware
      System worth $150,000;
        60% of its value survives
      Expected once in 4 years
  columns: [SLE, ARO, ALE]
  rows:
    - label: Warehouse flood
      cells:
        - answer: $200,000
          wrong: ["$40,000", "$600,000", "$800,000"]
          note: One flood costs the $800,000 asset value times the 25% exposure factor.
        - answer: "0.05"
          wrong: ["0.2", "0.25", "20"]
          note: Once in 20 years is 1 ÷ 20 of a flood each year.
        - answer: $10,000
          wrong: ["$40,000", "$50,000", "$4,000,000"]
          note: The yearly figure for floods is $200,000 × 0.05.
    - label: Laptop theft
      cells:
        - answer: $1,500
          wrong: ["$750", "$3,000", "$300,000"]
          note: Each theft takes 100% of one laptop, so the size of the fleet does not enter into it.
        - answer: "8"
          wrong: ["0.04", "0.5", "2"]
          note: Two thefts in each of four quarters make eight a year, since an ARO can exceed 1.
        - answer: $12,000
          wrong: ["$60", "$750", "$3,000"]
          note: Eight thefts a year at $1,500 apiece come to $12,000.
    - label: Ransomware
      cells:
        - answer: $60,000
          wrong: ["$37,500", "$90,000", "$150,000"]
          note: If 60% survives, the exposure factor is the other 40% of $150,000.
        - answer: "0.25"
          wrong: ["0.4", "0.6", "4"]
          note: One attack in four years averages a quarter of an attack a year.
        - answer: $15,000
          wrong: ["$9,375", "$22,500", "$240,000"]
          note: Spreading a $60,000 loss over four years gives $15,000 for each.
  explanation: SLE is asset value times exposure factor, the percentage lost in one event. ARO is the number of events expected in a year, and ALE is SLE times ARO. The flood is by far the worst single event here, yet it has the lowest ALE of the three because it is so rare.

- id: x-compare-safeguard-value
  title: Decide which safeguard pays
  objective: "5.2"
  type: table
  prompt: A DDoS outage costs a ticket seller $80,000 and is expected once every two years. Evaluate each proposal on its own. Give the risk strategy that it represents, the ALE that the company would still bear, and the net yearly result after paying for it.
  exhibit: |
    Traffic scrubbing     $22,000 a year
      Outages fall to one in 10 years
    Standby site          $38,000 a year
      Each outage costs $20,000 instead
    Insurance             $27,000 a year
      The insurer pays $50,000 of each outage
  columns: [Strategy, Remaining ALE, Net yearly result]
  rows:
    - label: Traffic scrubbing
      cells:
        - answer: Mitigate
          wrong: [Transfer, Avoid, Accept]
          note: Scrubbing makes an outage less likely while the company goes on selling online.
        - answer: $8,000
          wrong: ["$4,000", "$32,000", "$40,000"]
          note: An outage still costs $80,000, but the ARO drops to 0.1.
        - answer: Saves $10,000
          wrong: ["Saves $32,000", "Loses $14,000", "Loses $22,000"]
          note: The ALE falls by $32,000, which is $10,000 more than the service costs.
    - label: Standby site
      cells:
        - answer: Mitigate
          wrong: [Transfer, Avoid, Accept]
          note: Reducing the impact of each outage is mitigation just as reducing its likelihood is.
        - answer: $10,000
          wrong: ["$20,000", "$30,000", "$40,000"]
          note: The SLE drops to $20,000 while the ARO stays at 0.5.
        - answer: Loses $8,000
          wrong: ["Loses $28,000", "Saves $22,000", "Saves $30,000"]
          note: The site removes $30,000 of expected loss but costs $38,000 to keep.
    - label: Insurance
      cells:
        - answer: Transfer
          wrong: [Mitigate, Avoid, Accept]
          note: Outages are as frequent and as long as before, but another party bears part of the cost.
        - answer: $15,000
          wrong: ["$3,000", "$13,000", "$25,000"]
          note: The company keeps $30,000 of each loss and expects half a loss a year.
        - answer: Loses $2,000
          wrong: ["Loses $12,000", "Saves $23,000", "Saves $25,000"]
          note: Expected payouts of $25,000 a year fall just short of the $27,000 premium.
  explanation: A safeguard's yearly value is the ALE before it, minus the ALE after it, minus its yearly cost. The starting ALE here is $80,000 × 0.5, or $40,000. All three proposals lower it, but only traffic scrubbing lowers it by more than it costs.

- id: x-measure-outage-record
  title: Measure a month of outages
  objective: "5.2"
  type: table
  prompt: An order system should run for all 720 hours of June. Its BIA sets an RTO of 4 hours and an RPO of 1 hour. It failed three times, and each time it was restored from the last good copy. Complete the monthly report, counting only running time toward the MTBF.
  exhibit: |
    DATE     LAST GOOD COPY  FAILED  BACK IN SERVICE
    June 4   07:00           09:30   10:30
    June 15  13:30           14:00   20:00
    June 27  02:15           03:00   05:00
  columns: [Result]
  rows:
    - label: MTTR
      cells:
        - answer: 3 hours
          wrong: [2 hours, 6 hours, 9 hours]
          note: Repairs took 1, 6 and 2 hours, which is 9 hours over three failures.
    - label: MTBF
      cells:
        - answer: 237 hours
          wrong: [80 hours, 231 hours, 711 hours]
          note: The system ran for 720 − 9 = 711 hours, and that is divided by three failures.
    - label: Missed the RTO
      cells:
        - answer: June 15 only
          wrong: [June 4 only, June 27 only, June 15 and June 27, June 4 and June 15]
          note: Six hours of downtime exceeds the four allowed, and the other outages lasted one and two.
    - label: Missed the RPO
      cells:
        - answer: June 4 only
          wrong: [June 15 only, June 27 only, June 15 and June 27, June 4 and June 15]
          note: That day's copy was 150 minutes old at the failure, against 30 and 45 minutes on the other days.
  explanation: From the moment of failure, look back to the last good copy to test the RPO, and forward to the return of service to test the RTO. Those two are targets for every incident. MTTR and MTBF are measured averages, so an MTTR inside the RTO can hide an outage that missed it.

- id: x-pick-vendor-agreements
  title: File the clauses of a vendor deal
  objective: "5.3"
  type: match
  prompt: The legal team has sent you draft clauses for several outside relationships. Assign each clause to the agreement that exists to hold it.
  categories: [BPA, MOU, MSA, NDA, SLA, SOW]
  entries:
    - text: The portal will be available 99.9% of each month, and every further hour of downtime earns a 5% credit.
      category: SLA
      note: A measurable level of ongoing service is paired with a remedy for missing it.
    - text: The consultant will test two web applications from May 4 to May 15 and deliver one report for $18,000.
      category: SOW
      note: The tasks, dates, deliverable and price all belong to one particular job.
    - text: These payment, liability and dispute terms govern every project that the client orders in the next five years.
      category: MSA
      note: General terms are settled once so that later projects need not renegotiate them.
    - text: Network diagrams shown during the bidding may be used only to prepare a bid and may be shared with nobody.
      category: NDA
      note: The clause limits the use and disclosure of information before any work has been awarded.
    - text: The two hospitals intend to exchange threat information. Nothing here creates a legal obligation.
      category: MOU
      note: The hospitals are recording a shared intention that neither can enforce.
    - text: The two firms will own the joint product equally, split its profits 50/50 and each appoint one managing partner.
      category: BPA
      note: Ownership, profit shares and decision rights make the firms partners and not buyer and seller.
  explanation: An MSA sets the standing terms of a relationship, a SOW describes one job under it, and an SLA sets how well a continuing service must perform. An NDA protects what is disclosed. An MOU records intent and usually does not bind, while a BPA governs firms that go into business together.

- id: x-check-vendor-evidence
  title: Check a vendor's evidence
  objective: "5.3"
  type: select
  prompt: You are doing due diligence on a vendor's hosted payroll service and have summarized its evidence. Which of your company's requirements does the vendor fail to meet? Choose three.
  exhibit: |
    Audit      outside firm, 5 months ago,
               no findings; scope: the vendor's
               recruiting product
    Pen test   outside firm, 8 months ago;
               scope: payroll service;
               all findings fixed and retested
    Encryption TLS 1.3 in transit; AES-256 at rest,
               backups included
    Hosting    Germany; backups with a subcontractor
               in Singapore
    Contract   customer may audit on 30 days'
               notice; breaches reported within
               5 business days; data deleted
               30 days after termination
  options:
    - text: The service has had an independent audit in the past year.
      correct: true
      note: The audit is recent and independent, but it examined a different product.
    - text: The service has had an independent penetration test in the past year.
      note: An outside firm tested the payroll service itself eight months ago.
    - text: Every copy of the data stays in the European Union.
      correct: true
      note: The main site is in Germany, but a subcontractor keeps the backups in Singapore.
    - text: Every copy of the data is encrypted in storage.
      note: The evidence for encryption at rest expressly includes the backups.
    - text: The customer is told of a breach within 48 hours.
      correct: true
      note: Five business days lets the vendor stay silent for about a week.
    - text: The customer has a right to audit the vendor.
      note: A notice period is a normal condition and does not remove the right.
    - text: The data is erased within 60 days after the contract ends.
      note: Deletion at 30 days is comfortably inside the 60 allowed.
  explanation: Read a vendor's evidence for what it covers as well as for what it concludes. A clean report on another product proves nothing about yours, subcontractors extend where your data goes, and only the contract fixes how soon you hear of a breach. These gaps are easiest to close before signing.
  source: NIST CSF 2.0, GV.SC-06

- id: x-assign-privacy-roles
  title: Map the privacy roles
  objective: "5.4"
  type: match
  prompt: A gym chain in Spain is documenting how its members' personal data is handled under GDPR. Assign each party its role in the activity described.
  categories: [Controller, Processor, Data subject, DPO, Supervisory authority]
  entries:
    - text: The gym chain, which decided to record every visit and to keep the records for two years
      category: Controller
      note: The chain chose why and how visits are recorded, even though it stores none of the records itself.
    - text: A cloud company that stores the visit records and acts only on the chain's written instructions
      category: Processor
      note: Holding the data on someone else's instructions gives the cloud company no say in its purpose.
    - text: A Canadian citizen who lives in Madrid and scans her membership card each morning
      category: Data subject
      note: The records are about her, and the protection does not depend on her citizenship.
    - text: An employee who advises the chain on its privacy duties, monitors compliance and reports to top management
      category: DPO
      note: This officer advises and monitors independently, while legal responsibility stays with the chain.
    - text: An insurer that receives consenting members' visit counts and decides for itself how to use them in pricing
      category: Controller
      note: A recipient that pursues its own purpose is a controller in its own right, wherever the data came from.
    - text: The public body that hears members' complaints and can fine the chain
      category: Supervisory authority
      note: Investigating complaints and imposing fines are the powers of the national regulator.
  explanation: Roles follow from who decides, not from who holds the data. A controller sets the purposes and means, and a processor acts on a controller's behalf. The data subject is the person described. The DPO, who may be an employee or a contractor, advises and monitors, and the supervisory authority enforces.
  source: GDPR, Articles 4 and 39

- id: x-run-penetration-test
  title: Sequence a penetration test
  objective: "5.5"
  type: order
  prompt: Your firm is hired for an unknown-environment penetration test from the internet. The client will supply no host names, addresses or accounts, and wants to know whether an outsider could reach its internal file server. Put the activities in order.
  steps:
    - text: Agree on the rules of engagement and get written authorization.
      note: Planning comes before any testing, because permission is what separates a test from a crime.
    - text: Search public records to learn which hosts belong to the client.
      note: With nothing supplied, passive reconnaissance is how the team finds out what there is to scan.
    - text: Probe for open ports and service versions.
      note: Active reconnaissance needs a list of targets and yields the weaknesses worth trying.
    - text: Exploit an unpatched service to gain a shell.
      note: An exploit is chosen to fit a service and version that the scan revealed.
    - text: Pivot to the internal file server.
      note: The file server cannot be reached from the internet, so the team needs a foothold to go through.
    - text: Deliver the final report with risk ratings and fixes.
      note: The report can say how far an outsider gets only when the attack phase is over.
  explanation: A penetration test moves through planning, discovery, attack and reporting. In an unknown environment, discovery starts with passive reconnaissance, which does not touch the target, and continues with active scanning, which does. Exploitation gives the foothold from which the team pivots inward.
  source: NIST SP 800-115, section 5.2.1

- id: x-inspect-reported-email
  title: Inspect a reported email
  objective: "5.6"
  type: select
  prompt: An employee of Norvale, whose only domain is norvale.example, has reported this message. You are turning it into a training example. Which warning signs does it really contain? Choose three.
  exhibit: |
    From: Norvale Payroll <payroll@norva1e.example>
    To: Dana Reyes <dreyes@norvale.example>
    Subject: Confirm your bank details
    Checks: spf=pass dkim=pass dmarc=pass
    Files: none

    Hello Dana,
    Confirm your bank details within two hours, or
    this month's salary will be withheld.

    Link text:
      https://hr.norvale.example/pay
    Link target:
      https://hr.norvale.example.example.net/pay
  options:
    - text: The sender uses a look-alike domain.
      correct: true
      note: The From address has the digit 1 where the company's name has the letter l.
    - text: The link leads to a site outside the company.
      correct: true
      note: A host name is owned from its right-hand end, so the target belongs to example.net.
    - text: The wording pushes the reader to act in a hurry.
      correct: true
      note: A two-hour deadline and a threat to her salary are meant to keep Dana from stopping to check.
    - text: The message failed sender authentication.
      note: All three checks passed, because attackers can publish valid records for a domain of their own.
    - text: The greeting is a generic one.
      note: The message addresses Dana by name, a detail that is easy to find and proves nothing.
    - text: The link uses an unencrypted connection.
      note: The target uses HTTPS, which protects the connection and says nothing about who runs the site.
    - text: The message carries a risky attachment.
      note: No file is attached, since this lure relies entirely on its link.
  explanation: A careful phishing message can pass SPF, DKIM and DMARC, use HTTPS and greet the reader by name. Teach people to read the sender's domain letter by letter, to check where a link really goes, and to treat pressure as a reason to verify the request through a channel that they already know.
  source: MITRE ATT&CK T1566.002
